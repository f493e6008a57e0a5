<vector xmlns:android="http://schemas.android.com/apk/res/android"
    android:width="24dp"
    android:height="24dp"
    android:viewportWidth="42"
    android:viewportHeight="42">
    <group android:translateX="-11" android:translateY="-11">
        <path
            android:fillColor="#FFFFFF"
            android:fillType="evenOdd"
            android:pathData="M32 17c-5-4-17-4-17 9 0 7 4 10 5 18 1 8 7 9 8 1 0.5-4 2-6 4-6s3.5 2 4 6c1 8 7 7 8-1 1-8 5-11 5-18 0-13-12-13-17-9z M24.94 28.06l5 5a1.5 1.5 0 0 0 2.18 -0.06l8 -9a1.5 1.5 0 0 0 -2.24 -2l-6.94 7.82l-3.88 -3.88a1.5 1.5 0 0 0 -2.12 2.12z" />
    </group>
</vector>
