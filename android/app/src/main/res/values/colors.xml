<resources>
    <color name="primary">#1A237E</color>
    <color name="page">#F4F6FA</color>
</resources>
