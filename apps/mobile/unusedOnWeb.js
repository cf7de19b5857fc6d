// Metro does not tree-shake, so one import from a library brings all of it. The production web
// build leaves out these parts, which it never runs. To use one of them, delete its line.
const UNUSED = {
  'clipper2-ts/dist': ['Minkowski', 'RectClip', 'Triangulation'],
  // Only the navigator's own tab bar and headers mix colours, and the app draws its own.
  color: ['index'],
  'home-assistant-js-websocket/dist': [
    '(auth|collection|commands|config|entities|services|socket|states|store)\\.js',
  ],
  'react-i18next/dist/es': ['IcuTrans', 'Trans'],
  'react-native-gesture-handler/lib/module': [
    'components/(DrawerLayout|GestureButtons|Pressable/|Swipeable|Text|touchables/)',
    'web_hammer/(?!NodeManager)',
  ],
  'react-native-reanimated/lib/module': [
    'component/(FlatList|PerformanceMonitor)',
    'layoutReanimation/(defaultAnimations|defaultTransitions)/',
    'layoutReanimation/web/(animation|transition)/',
    'screenTransition/',
  ],
  'react-native-reanimated/scripts': ['validate-worklets-version'],
  'react-native-web/dist': [
    'exports/(Button|CheckBox|ImageBackground|LayoutAnimation|PanResponder|Picker|ProgressBar)/',
    'exports/(KeyboardAvoidingView|SafeAreaView|SectionList|Touchable[A-Z]\\w+)/',
  ],
  'uuid/dist': ['v[13567]'],
};

const patterns = Object.entries(UNUSED).map(([root, parts]) => `${root}/(${parts.join('|')})`);
const pattern = new RegExp(`/node_modules/(${patterns.join('|')})`);

module.exports = (file) => pattern.test(file.replaceAll('\\', '/'));
