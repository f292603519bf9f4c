// Hermes has no Intl.PluralRules, and i18next then picks wrong forms without a word.
import 'intl-pluralrules';
