<vector xmlns:android="http://schemas.android.com/apk/res/android"
    android:width="108dp"
    android:height="108dp"
    android:viewportWidth="108"
    android:viewportHeight="108">
    <group android:scaleX="1.6" android:scaleY="1.6" android:translateX="22" android:translateY="22">
        <path android:fillColor="@color/navy" android:pathData="M7.5,28a4.5,4.5 0 1,0 9,0a4.5,4.5 0 1,0 -9,0z M24,6.5L33,12L24,17.5z" />
        <path android:strokeColor="@color/navy" android:strokeWidth="3" android:strokeLineCap="round" android:pathData="M13,21Q16,12 26,12" />
    </group>
</vector>
