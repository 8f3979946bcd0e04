<vector xmlns:android="http://schemas.android.com/apk/res/android"
    android:width="108dp"
    android:height="108dp"
    android:viewportWidth="108"
    android:viewportHeight="108">
    <group
        android:pivotX="54"
        android:pivotY="54"
        android:scaleX="0.64"
        android:scaleY="0.64">
        <path
            android:fillAlpha="0.42"
            android:fillColor="#FFFFFF"
            android:pathData="M33,31a6,6 0,0 1,6 -6h13l6,7h23a6,6 0,0 1,6 6v27a6,6 0,0 1,-6 6h-42a6,6 0,0 1,-6 -6z" />
        <path
            android:fillColor="#FFFFFF"
            android:pathData="M21,43a6,6 0,0 1,6 -6h13l6,7h23a6,6 0,0 1,6 6v27a6,6 0,0 1,-6 6h-42a6,6 0,0 1,-6 -6z" />
        <path
            android:pathData="M41,72V55M35,61l6,-6 6,6M55,55v17M49,66l6,6 6,-6"
            android:strokeColor="#126BC4"
            android:strokeLineCap="round"
            android:strokeLineJoin="round"
            android:strokeWidth="3.6" />
    </group>
</vector>
