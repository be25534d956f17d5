<layer-list xmlns:android="http://schemas.android.com/apk/res/android">
  <item android:drawable="@color/screen"/>
  <item android:drawable="@mipmap/ic_launcher" android:width="96dp" android:height="96dp" android:gravity="center"/>
</layer-list>
