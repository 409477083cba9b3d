<?xml version="1.0" encoding="utf-8"?>
<vector xmlns:android="http://schemas.android.com/apk/res/android"
    android:width="108dp"
    android:height="108dp"
    android:viewportWidth="104"
    android:viewportHeight="104">
    <group android:translateX="20" android:translateY="20">
        <path
            android:pathData="M16,48 V24 a8,8 0 0 1 8,-8 h16 a8,8 0 0 1 8,8 v24"
            android:strokeColor="#FFFFFF"
            android:strokeLineCap="round"
            android:strokeLineJoin="round"
            android:strokeWidth="5" />
        <path
            android:pathData="M25,35 l5,5 l9,-11"
            android:strokeColor="#8FE3B8"
            android:strokeLineCap="round"
            android:strokeLineJoin="round"
            android:strokeWidth="5" />
    </group>
</vector>
