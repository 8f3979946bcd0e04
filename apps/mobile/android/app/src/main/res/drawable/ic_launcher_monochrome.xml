<!-- Android uses only the alpha channel, so the arrows are cut out of the path. -->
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
            android:fillAlpha="0.6"
            android:fillColor="#FFFFFF"
            android:pathData="M33,31a6,6 0,0 1,6 -6h13l6,7h23a6,6 0,0 1,6 6v27a6,6 0,0 1,-6 6h-2.5V50a9.5,9.5 0,0 0,-9.5 -9.5H47.6l-6,-7H33z" />
        <path
            android:fillColor="#FFFFFF"
            android:fillType="evenOdd"
            android:pathData="M21,43a6,6 0,0 1,6 -6h13l6,7h23a6,6 0,0 1,6 6v27a6,6 0,0 1,-6 6h-42a6,6 0,0 1,-6 -6zM37.9,72L37.9,60.07L35.48,62.48A2.1,2.1 0,0 1,32.52,59.52L38.52,53.52A2.1,2.1 0,0 1,41.48,53.52L47.48,59.52A2.1,2.1 0,0 1,44.52,62.48L42.1,60.07L42.1,72A2.1,2.1 0,0 1,37.9,72zM58.1,55L58.1,66.93L60.52,64.52A2.1,2.1 0,0 1,63.48,67.48L57.48,73.48A2.1,2.1 0,0 1,54.52,73.48L48.52,67.48A2.1,2.1 0,0 1,51.48,64.52L53.9,66.93L53.9,55A2.1,2.1 0,0 1,58.1,55z" />
    </group>
</vector>
