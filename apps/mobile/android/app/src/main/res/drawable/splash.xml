<layer-list xmlns:android="http://schemas.android.com/apk/res/android">
    <item android:drawable="@color/canvas" />
    <item android:width="72dp" android:height="72dp" android:gravity="center" android:drawable="@mipmap/ic_launcher" />
</layer-list>
