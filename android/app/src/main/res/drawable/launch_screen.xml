<layer-list xmlns:android="http://schemas.android.com/apk/res/android">
    <item android:drawable="@color/background" />
    <item android:width="112dp" android:height="112dp" android:gravity="center">
        <shape>
            <solid android:color="@color/brand" />
            <corners android:radius="28dp" />
        </shape>
    </item>
    <item android:width="112dp" android:height="112dp" android:gravity="center" android:drawable="@drawable/logo_mark" />
</layer-list>
