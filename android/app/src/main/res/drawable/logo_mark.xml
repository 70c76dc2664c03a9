<vector xmlns:android="http://schemas.android.com/apk/res/android"
    android:width="96dp"
    android:height="96dp"
    android:viewportWidth="96"
    android:viewportHeight="96">
    <path android:pathData="M19,48a29,29 0,1 0,58 0a29,29 0,1 0,-58 0" android:strokeColor="#FFFFFF" android:strokeWidth="6" />
    <group>
        <clip-path android:pathData="M20,48a28,28 0,1 0,56 0a28,28 0,1 0,-56 0" />
        <path android:pathData="M44,42h8l20,38H24z" android:fillColor="#FFFFFF" />
        <path android:pathData="M48,47v5m0,5v7m0,5v9" android:strokeColor="@color/brand" android:strokeWidth="2.6" />
    </group>
    <path android:pathData="M71,19a6,6 0,1 0,12 0a6,6 0,1 0,-12 0" android:fillColor="#F4C24B" />
</vector>
