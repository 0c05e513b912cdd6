<?xml version="1.0" encoding="utf-8"?>
<vector xmlns:android="http://schemas.android.com/apk/res/android"
    android:width="108dp"
    android:height="108dp"
    android:viewportWidth="108"
    android:viewportHeight="108">
    <group
        android:scaleX="2"
        android:scaleY="2"
        android:translateX="30"
        android:translateY="30">
        <path
            android:fillColor="#FFFFFFFF"
            android:pathData="M2,13.4 H8.2 Q8.9,13.4 9,14.1 C9.3,17.6 14.7,17.6 15,14.1 Q15.1,13.4 15.8,13.4 H22 V17.5 Q22,20.5 19,20.5 H5 Q2,20.5 2,17.5 Z" />
        <path
            android:pathData="M2.8,13.4 L4.2,6.1 Q4.55,4.3 6.4,4.3 H17.6 Q19.45,4.3 19.8,6.1 L21.2,13.4 M7.8,7.6 H16.2 M7,10.7 H17"
            android:strokeColor="#FFFFFFFF"
            android:strokeLineCap="round"
            android:strokeWidth="1.6" />
    </group>
</vector>
