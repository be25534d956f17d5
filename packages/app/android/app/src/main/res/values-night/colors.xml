<resources>
  <color name="screen">#14141C</color>
</resources>
