<vector xmlns:android="http://schemas.android.com/apk/res/android"
    android:width="24dp"
    android:height="24dp"
    android:viewportWidth="72"
    android:viewportHeight="72">
    <path android:pathData="M7,36a29,29 0,1 0,58 0a29,29 0,1 0,-58 0" android:strokeColor="#FFFFFF" android:strokeWidth="6" />
    <path android:pathData="M32,30h8l15,28L36,66 17,58zM34.5,36h3v6h-3zM34.5,47h3v8h-3z" android:fillColor="#FFFFFF" android:fillType="evenOdd" />
</vector>
