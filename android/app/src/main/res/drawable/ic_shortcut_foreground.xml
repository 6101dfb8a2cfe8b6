<?xml version="1.0" encoding="utf-8"?>
<vector xmlns:android="http://schemas.android.com/apk/res/android"
    android:width="108dp"
    android:height="108dp"
    android:viewportWidth="108"
    android:viewportHeight="108">
    <path
        android:fillColor="@color/app_background"
        android:pathData="M46,41 L68,54 L46,67 Z"
        android:strokeColor="@color/app_background"
        android:strokeLineJoin="round"
        android:strokeWidth="5" />
</vector>
