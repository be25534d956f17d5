<resources>
  <color name="screen">#F8F9FA</color>
  <color name="colorPrimary">#6C67FA</color>
</resources>
