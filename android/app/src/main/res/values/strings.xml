<resources>
    <string name="app_name">Aulario</string>
</resources>
