<vector xmlns:android="http://schemas.android.com/apk/res/android"
    android:width="24dp"
    android:height="24dp"
    android:viewportWidth="24"
    android:viewportHeight="24">
    <group
        android:scaleX="0.23"
        android:scaleY="0.23"
        android:translateX="0.96"
        android:translateY="0.96">
        <path
            android:fillColor="#FFFFFF"
            android:fillType="evenOdd"
            android:pathData="M41 4H55Q58 4 59.2 6.8L87 73Q74 69.4 61 72V59A13 13 0 0 0 35 59V72Q22 69.4 9 73L36.8 6.8Q38 4 41 4ZM48 24A8 8 0 0 0 48 40A8 8 0 0 0 48 24ZM6.3 79.4Q29 71.8 48 82Q67 71.8 89.7 79.4L93.8 89.2Q68 80.4 48 92Q28 80.4 2.2 89.2Z" />
    </group>
</vector>
