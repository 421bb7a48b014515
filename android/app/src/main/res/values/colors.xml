<resources>
    <color name="primary">#206FCB</color>
    <color name="accent">#206FCB</color>
    <color name="background">#FFFFFF</color>
</resources>
