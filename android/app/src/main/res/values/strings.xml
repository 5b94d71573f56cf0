<resources>
    <string name="app_name" translatable="false">Clapmark</string>
</resources>
