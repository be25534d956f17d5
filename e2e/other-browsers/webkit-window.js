// A WebKitGTK window for WebDriver, run by GJS. The driver's own browser is always private,
// and so has no lasting storage to work offline with.
import GLib from 'gi://GLib';
import Gtk from 'gi://Gtk?version=3.0';
import WebKit from 'gi://WebKit2?version=4.1';

const ON_IN_SAFARI = ['StorageAPI', 'FileSystem', 'AccessHandle'];

Gtk.init(null);
const home = GLib.get_home_dir();
const context = WebKit.WebContext.new_with_website_data_manager(
  new WebKit.WebsiteDataManager({
    baseDataDirectory: `${home}/data`,
    baseCacheDirectory: `${home}/cache`,
  }),
);
context.set_preferred_languages(['en-US']);
context
  .get_cookie_manager()
  .set_persistent_storage(
    `${home}/cookies.sqlite`,
    WebKit.CookiePersistentStorage.SQLITE,
  );

const settings = new WebKit.Settings();
const features = WebKit.Settings.get_all_features();
for (let index = 0; index < features.get_length(); index++) {
  const feature = features.get(index);
  if (ON_IN_SAFARI.includes(feature.get_identifier()))
    settings.set_feature_enabled(feature, true);
}

const view = new WebKit.WebView({
  webContext: context,
  settings,
  isControlledByAutomation: true,
});
const frame = new Gtk.Window({defaultWidth: 390, defaultHeight: 844});
frame.add(view);
frame.show_all();
view.load_uri('about:blank');
view.connect('close', () => Gtk.main_quit());

context.connect('automation-started', (_, session) => {
  const info = new WebKit.ApplicationInfo();
  info.set_name('WebKit');
  session.set_application_info(info);
  session.connect('create-web-view', () => view);
});
context.set_automation_allowed(true);
Gtk.main();
