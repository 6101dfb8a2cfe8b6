<?xml version="1.0" encoding="utf-8"?>
<resources>
    <string name="app_name">Emberbeat</string>
    <string name="beat_sync">Beat Sync</string>
    <string name="default_room_name">Other lights</string>
    <string name="start_mode">Start %1$s</string>
    <string name="widget_description">Starts your first pinned mode with one tap.</string>
    <string name="widget_hint">Tap to start</string>
    <string name="widget_label">Start a show</string>
</resources>
