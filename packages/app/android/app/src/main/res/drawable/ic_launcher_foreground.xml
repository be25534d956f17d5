<vector xmlns:android="http://schemas.android.com/apk/res/android"
    android:width="108dp" android:height="108dp" android:viewportWidth="108" android:viewportHeight="108">
  <path android:pathData="M54,28L77,40.5L54,53L31,40.5Z" android:fillColor="#FFFFFF"/>
  <path android:pathData="M30,42.5L53,55L53,81L30,68Z" android:fillColor="#DAD9FE"/>
  <path android:pathData="M78,42.5L55,55L55,81L78,68Z" android:fillColor="#3ECF8E"/>
  <path android:pathData="M39.5,35.9L45.5,32.6L68.5,45.1L62.5,48.4Z" android:fillColor="#A7A4FC"/>
  <path android:pathData="M60.5,64L65,67.5L72.5,54.5" android:strokeColor="#FFFFFF" android:strokeWidth="3.6" android:strokeLineCap="round" android:strokeLineJoin="round"/>
</vector>
