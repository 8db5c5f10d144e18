<!-- Written by `npm run icons`. -->
<vector xmlns:android="http://schemas.android.com/apk/res/android"
    android:width="108dp"
    android:height="108dp"
    android:viewportWidth="108"
    android:viewportHeight="108">
    <path android:fillColor="@color/yellow" android:pathData="M54,29L67,51H41Z" />
    <path android:fillColor="@color/blue" android:pathData="M30.5,64.5a11,11 0 1 0 22,0a11,11 0 1 0 -22,0Z" />
    <path android:fillColor="@color/red" android:pathData="M56,54h21v21h-21Z" />
</vector>
