<?xml version="1.0" encoding="utf-8"?>
<resources>
    <color name="ground">#17191D</color>
    <color name="accent">#EE9672</color>
</resources>
