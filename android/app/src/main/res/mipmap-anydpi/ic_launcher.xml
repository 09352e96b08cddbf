<vector xmlns:android="http://schemas.android.com/apk/res/android"
    android:width="48dp"
    android:height="48dp"
    android:viewportWidth="40"
    android:viewportHeight="40">
    <path android:fillColor="@color/lime" android:pathData="M11,0H29A11,11 0 0,1 40,11V29A11,11 0 0,1 29,40H11A11,11 0 0,1 0,29V11A11,11 0 0,1 11,0z" />
    <path android:fillColor="@color/navy" android:pathData="M7.5,28a4.5,4.5 0 1,0 9,0a4.5,4.5 0 1,0 -9,0z M24,6.5L33,12L24,17.5z" />
    <path android:strokeColor="@color/navy" android:strokeWidth="3" android:strokeLineCap="round" android:pathData="M13,21Q16,12 26,12" />
</vector>
