<?xml version="1.0" encoding="utf-8"?>
<!-- The ellipses of assets/logo.svg, centred in the visible 72 dp of the adaptive icon. -->
<vector xmlns:android="http://schemas.android.com/apk/res/android"
    android:width="108dp"
    android:height="108dp"
    android:viewportWidth="144"
    android:viewportHeight="144">
    <group android:translateX="26" android:translateY="22">
        <path android:fillColor="#FAF7F2" android:pathData="M17,68a21,10 0 1,0 42,0a21,10 0 1,0 -42,0z" />
        <path android:fillColor="#CFE8D6" android:pathData="M42,45a16,8 0 1,0 32,0a16,8 0 1,0 -32,0z" />
        <path android:fillColor="#A9D3B4" android:pathData="M33,26a11,6 0 1,0 22,0a11,6 0 1,0 -22,0z" />
    </group>
</vector>
