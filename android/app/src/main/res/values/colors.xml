<resources>
    <color name="background">#141A36</color>
    <color name="accent">#FFD79A</color>
</resources>
