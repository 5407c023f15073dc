<?xml version="1.0" encoding="utf-8"?>
<resources>
    <string name="app_name">Cuefolio</string>
    <string name="widget_name">Quick access</string>
    <string name="widget_description">Copy a favorite or recent prompt with one tap.</string>
    <string name="widget_favorites">Favorites</string>
    <string name="widget_recent">Recent</string>
    <string name="widget_empty">Prompts you star or copy appear here</string>
    <string name="widget_copy">Copy %1$s</string>
    <string name="widget_copied">Copied</string>
</resources>
