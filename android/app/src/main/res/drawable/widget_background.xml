<?xml version="1.0" encoding="utf-8"?>
<shape xmlns:android="http://schemas.android.com/apk/res/android" android:shape="rectangle">
    <corners android:radius="24dp" />
    <gradient
        android:angle="45"
        android:endColor="@color/app_gradient_end"
        android:startColor="@color/app_background" />
</shape>
