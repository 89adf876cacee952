<?xml version="1.0" encoding="utf-8"?>
<!-- JavaScript refers to this drawable by name, as a notification's smallIcon. -->
<vector xmlns:android="http://schemas.android.com/apk/res/android"
    android:width="24dp"
    android:height="24dp"
    android:viewportWidth="68"
    android:viewportHeight="68">
    <group android:translateX="-11.5" android:translateY="-15">
        <path android:fillColor="#FFFFFF" android:pathData="M17,68a21,10 0 1,0 42,0a21,10 0 1,0 -42,0z" />
        <path android:fillColor="#FFFFFF" android:pathData="M42,45a16,8 0 1,0 32,0a16,8 0 1,0 -32,0z" />
        <path android:fillColor="#FFFFFF" android:pathData="M33,26a11,6 0 1,0 22,0a11,6 0 1,0 -22,0z" />
    </group>
</vector>
