<!-- The shapes of assets/logo.svg. Its 64 units fill the 72 dp that a launcher mask shows. -->
<vector xmlns:android="http://schemas.android.com/apk/res/android"
    android:width="108dp"
    android:height="108dp"
    android:viewportWidth="96"
    android:viewportHeight="96">
    <group
        android:translateX="16"
        android:translateY="16">
        <path
            android:fillAlpha="0.45"
            android:fillColor="#FFFFFF"
            android:pathData="M18,14 h8 a4,4 0 0 1 0,8 h-8 a4,4 0 0 1 0,-8 z" />
        <path
            android:fillColor="#FFFFFF"
            android:pathData="M18,28 h16 a4,4 0 0 1 0,8 h-16 a4,4 0 0 1 0,-8 z" />
        <path
            android:fillAlpha="0.45"
            android:fillColor="#FFFFFF"
            android:pathData="M18,42 h28 a4,4 0 0 1 0,8 h-28 a4,4 0 0 1 0,-8 z" />
        <path
            android:fillColor="#7DF0EC"
            android:pathData="M46,28 a4,4 0 0 1 0,8 a4,4 0 0 1 0,-8 z" />
    </group>
</vector>
