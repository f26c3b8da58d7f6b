export const account = {
  signIn: {
    brand: "Vanwarden",
    tagline: "Watch, arm, heat and find your motor home.",
    submit: "Sign in",
    wrong: "The email or password is wrong.",
    create: "Create account",
    forgot:
      "Forgot your password? Ask the company that runs your Vanwarden service for a new one. It is usually the one that supplied your unit.",
  },
  account: {
    edit: "Edit profile",
    changePassword: "Change password",
    changePasswordIntro:
      "Every other phone is signed out, and gets no alerts until it signs in again.",
    passwordChanged: "Password changed",
    theme: "Theme",
    themes: {
      system: "System",
      light: "Light",
      dark: "Dark",
    },
    language: "Language",
    languages: {
      system: "System",
      en: "English",
      de: "Deutsch",
    },
    signOut: "Sign out",
    data: "Your data",
    delete: "Delete account",
    deleteIntro:
      "This erases your account and all its vehicles, events and trips, and can't be undone. A unit that is armed stays armed.",
    deleteConfirm: "Delete everything",
    deleted: "Your account has been deleted",
    credit: "Place names: GeoNames, CC BY 4.0",
  },
};
