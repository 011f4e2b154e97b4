<!-- These resources are resolved by name at run time, so the resource shrinker sees no reference to them. -->
<resources xmlns:tools="http://schemas.android.com/tools"
    tools:keep="@raw/alarm_*,@drawable/ic_notification" />
