<resources>
    <color name="primary">#4CB8F0</color>
    <color name="background">#0B1220</color>
</resources>
