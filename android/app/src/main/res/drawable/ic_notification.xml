<vector xmlns:android="http://schemas.android.com/apk/res/android"
    android:width="24dp"
    android:height="24dp"
    android:viewportWidth="52"
    android:viewportHeight="52">
    <group android:translateX="-28" android:translateY="-28">
        <path android:pathData="M32,43v-5a6,6 0,0 1,6 -6h5M65,32h5a6,6 0,0 1,6 6v5M76,65v5a6,6 0,0 1,-6 6h-5M43,76h-5a6,6 0,0 1,-6 -6v-5" android:strokeColor="#FFFFFF" android:strokeLineCap="round" android:strokeWidth="4" />
        <path android:pathData="M43.5,41h9.3a3,3 0,0 1,2.1 0.9l11.2,11.2a3,3 0,0 1,0 4.2l-8.8,8.8a3,3 0,0 1,-4.2 0l-11.2,-11.2a3,3 0,0 1,-0.9 -2.1v-9.3a2.5,2.5 0,0 1,2.5 -2.5zM47.5,45a2.5,2.5 0,1 0,0 5a2.5,2.5 0,1 0,0 -5z" android:fillColor="#FFFFFF" android:fillType="evenOdd" />
    </group>
</vector>
