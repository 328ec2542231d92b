<vector xmlns:android="http://schemas.android.com/apk/res/android"
    android:width="24dp" android:height="24dp" android:viewportWidth="52" android:viewportHeight="52">
    <group android:translateX="-6" android:translateY="-6">
        <path android:pathData="M22,26v24M42,26v24M22,38h20M25,13l7,6l7,-6"
            android:strokeColor="#FFFFFF" android:strokeWidth="6" android:strokeLineCap="round" android:strokeLineJoin="round" />
    </group>
</vector>
