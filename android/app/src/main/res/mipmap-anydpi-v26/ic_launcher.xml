<adaptive-icon xmlns:android="http://schemas.android.com/apk/res/android">
    <background android:drawable="@color/brand" />
    <foreground>
        <inset android:drawable="@drawable/logo_mark" android:inset="19%" />
    </foreground>
    <monochrome>
        <inset android:drawable="@drawable/ic_notification" android:inset="27%" />
    </monochrome>
</adaptive-icon>
