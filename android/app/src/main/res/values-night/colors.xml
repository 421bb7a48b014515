<resources>
    <color name="accent">#629FE6</color>
    <color name="background">#1A1A2E</color>
</resources>
