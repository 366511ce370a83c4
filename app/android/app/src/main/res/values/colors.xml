<resources>
    <color name="mint">#E4F1EF</color>
    <color name="teal">#1A787A</color>
</resources>
