<!--
  Only AsyncStorage's database moves to a new phone. Notifee's database would list triggers that are
  not armed there, and the camera library's preferences would report the old phone's permission.
-->
<data-extraction-rules>
    <cloud-backup>
        <include domain="database" path="RKStorage" />
        <include domain="database" path="RKStorage-wal" />
    </cloud-backup>
    <device-transfer>
        <include domain="database" path="RKStorage" />
        <include domain="database" path="RKStorage-wal" />
    </device-transfer>
</data-extraction-rules>
