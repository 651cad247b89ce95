<?xml version="1.0" encoding="utf-8"?>
<!-- The mark of src/assets/icon/mark.svg, inside the circle that no launcher crops. -->
<vector xmlns:android="http://schemas.android.com/apk/res/android"
    android:width="108dp"
    android:height="108dp"
    android:viewportWidth="100"
    android:viewportHeight="100">
    <group android:translateX="26" android:translateY="25">
        <path
            android:pathData="M2.5 23.5H10.5L19.5 8M45.5 23.5H37.5L28.5 8"
            android:strokeColor="#FFFFFF"
            android:strokeLineCap="round"
            android:strokeLineJoin="round"
            android:strokeWidth="4" />
        <path
            android:pathData="M7.5 23.5H11.5V33.5H7.5ZM36.5 23.5H40.5V33.5H36.5Z"
            android:fillColor="#FFFFFF"
            android:strokeColor="#FFFFFF"
            android:strokeLineCap="round"
            android:strokeLineJoin="round"
            android:strokeWidth="2" />
        <path
            android:pathData="M3 40q4.2 3.2 8.4 0t8.4 0t8.4 0t8.4 0t8.4 0"
            android:strokeColor="#FFFFFF"
            android:strokeLineCap="round"
            android:strokeLineJoin="round"
            android:strokeWidth="2.6" />
    </group>
</vector>
