<?xml version="1.0" encoding="utf-8"?>
<resources>
    <color name="ground">#F5EFE3</color>
    <color name="accent">#A8431F</color>
    <color name="ic_launcher_background">#A8431F</color>
</resources>
