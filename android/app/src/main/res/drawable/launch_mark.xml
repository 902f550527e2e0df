<vector xmlns:android="http://schemas.android.com/apk/res/android"
    android:width="288dp"
    android:height="288dp"
    android:viewportWidth="288"
    android:viewportHeight="288">
    <group
        android:scaleX="1.25"
        android:scaleY="1.25"
        android:translateX="84"
        android:translateY="84">
        <path
            android:fillColor="@color/primary"
            android:fillType="evenOdd"
            android:pathData="M41 4H55Q58 4 59.2 6.8L87 73Q74 69.4 61 72V59A13 13 0 0 0 35 59V72Q22 69.4 9 73L36.8 6.8Q38 4 41 4ZM48 24A8 8 0 0 0 48 40A8 8 0 0 0 48 24ZM6.3 79.4Q29 71.8 48 82Q67 71.8 89.7 79.4L93.8 89.2Q68 80.4 48 92Q28 80.4 2.2 89.2Z" />
    </group>
</vector>
