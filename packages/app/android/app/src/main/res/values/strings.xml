<resources>
  <string name="app_name">Erp Orders</string>
</resources>