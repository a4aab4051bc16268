<?xml version="1.0" encoding="utf-8"?>
<!-- The status bar uses only the alpha channel of this icon. -->
<vector xmlns:android="http://schemas.android.com/apk/res/android"
    android:width="24dp"
    android:height="24dp"
    android:viewportWidth="24"
    android:viewportHeight="24">
    <path
        android:fillColor="#FFFFFFFF"
        android:fillType="evenOdd"
        android:pathData="M12,2 L21.5,10 V22 H2.5 V10 Z M6,11.5 H18 V14.5 H6 Z M6,16.5 H18 V19.5 H6 Z" />
</vector>
