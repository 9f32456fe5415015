<?xml version='1.0' encoding='utf-8'?>
<resources>
    <string name="app_name">Heritage Discovery</string>
    <string name="title_activity_main">Heritage Discovery</string>
    <string name="package_name">org.heritagediscovery.app</string>
    <string name="custom_url_scheme">heritage</string>
</resources>
