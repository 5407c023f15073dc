<?xml version="1.0" encoding="utf-8"?>
<vector xmlns:android="http://schemas.android.com/apk/res/android"
    android:width="18dp"
    android:height="18dp"
    android:viewportWidth="24"
    android:viewportHeight="24">
    <path
        android:pathData="M10,7h8a3,3 0,0 1,3 3v8a3,3 0,0 1,-3 3h-8a3,3 0,0 1,-3 -3v-8a3,3 0,0 1,3 -3zM3,15V7a4,4 0,0 1,4 -4h8"
        android:strokeColor="@color/muted_text"
        android:strokeLineCap="round"
        android:strokeWidth="1.6" />
</vector>
