<?xml version="1.0" encoding="utf-8"?>
<!-- The status bar uses only the alpha channel of this icon. -->
<vector xmlns:android="http://schemas.android.com/apk/res/android"
    android:width="24dp"
    android:height="24dp"
    android:viewportWidth="68"
    android:viewportHeight="68">
    <group android:translateX="-14" android:translateY="-13">
        <path
            android:fillColor="#FFFFFF"
            android:fillType="evenOdd"
            android:pathData="M45.43,16.94 A4,4 0 0 1 50.57,16.94 L75.57,37.94 A4,4 0 0 1 77,41 V74 A4,4 0 0 1 73,78 H23 A4,4 0 0 1 19,74 V41 A4,4 0 0 1 20.43,37.94 Z M34.5,45 h27 a5.5,5.5 0 0 1 0,11 h-27 a5.5,5.5 0 0 1 0,-11 Z M34.5,60 h27 a5.5,5.5 0 0 1 0,11 h-27 a5.5,5.5 0 0 1 0,-11 Z" />
        <path
            android:fillColor="#FFFFFF"
            android:pathData="M58.2,50.5 a2.8,2.8 0 0 1 5.6,0 a2.8,2.8 0 0 1 -5.6,0 Z M58.2,65.5 a2.8,2.8 0 0 1 5.6,0 a2.8,2.8 0 0 1 -5.6,0 Z" />
    </group>
</vector>
