<resources>
    <string name="app_name">Clapmark</string>
</resources>
