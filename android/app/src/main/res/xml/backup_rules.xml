<!-- The rules of data_extraction_rules.xml, for API 30 and lower. -->
<full-backup-content>
    <include domain="database" path="RKStorage" />
    <include domain="database" path="RKStorage-wal" />
</full-backup-content>
