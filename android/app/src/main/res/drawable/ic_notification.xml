<vector xmlns:android="http://schemas.android.com/apk/res/android"
    android:width="24dp"
    android:height="24dp"
    android:viewportWidth="32"
    android:viewportHeight="32">
    <group android:translateX="-4" android:translateY="-3.5">
        <path android:fillColor="#FFFFFF" android:pathData="M7.5,28a4.5,4.5 0 1,0 9,0a4.5,4.5 0 1,0 -9,0z M24,6.5L33,12L24,17.5z" />
        <path android:strokeColor="#FFFFFF" android:strokeWidth="3" android:strokeLineCap="round" android:pathData="M13,21Q16,12 26,12" />
    </group>
</vector>
