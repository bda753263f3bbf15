export default function appBarOptions({ colors }) {
  return {
    headerStyle: { backgroundColor: colors.appBar },
    headerTintColor: colors.onAppBar,
    headerTitleStyle: { fontSize: 20 },
    headerShadowVisible: false,
  };
}
