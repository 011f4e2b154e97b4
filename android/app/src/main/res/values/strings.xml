<resources>
    <string name="app_name">Bedward</string>
    <string name="channel_alarm_chimes">Bedtime alarm: Chimes</string>
    <string name="channel_alarm_harp">Bedtime alarm: Harp</string>
    <string name="channel_alarm_beacon">Bedtime alarm: Beacon</string>
    <string name="channel_alarm_vibration">Bedtime alarm: Quiet mode</string>
    <string name="channel_notice">Reminders</string>
</resources>
