/** Labels and times, as in "Lunch: soup at 1pm", whose numbers are no amounts. */
const ANNOTATION_PATTERN =
  /\b(?:(?:breakfast|brunch|lunch|dinner|supper|snacks?|dessert|starter|main|drinks?) ?(?::|- |was )|\d{1,2}(?:[:.]\d\d)? ?[ap]m\b|\d{1,2}:\d\d|at \d{1,2}(?: o'?clock| ?ish)?(?=$|[,.] )|(?:serves|feeds) \d{1,3})/gi;

const REPLACEMENTS: readonly (readonly [RegExp, string])[] = [
  [ANNOTATION_PATTERN, ','],
  [/\bw\/ ?o(?:ut)?\b/gi, 'without'],
  [/\bw(?:\/|\b(?!'))/gi, 'with '],
  [/(\d)"/g, '$1 inch '],
  [/\b(oz|lbs?|tbsp|tsp|pcs?|dr|approx)\./gi, '$1'],
  [/[.!?](?= |$)| - /g, ','],
  // A noun that goes without saying.
  [/\b(?:skim|skimmed)(?=$|,| and )/gi, '$& milk'],
  [/\b(?:on|slices? of) (?:rye|white|brown|wheat|whole ?(?:wheat|meal|grain))(?=$|,| and | with | no )/gi, '$& bread'],
  [/(?<=^|and |with )(?:a|\d) pints?(?=$|,| and )/gi, '$& of beer'],
  [/(?<=^|, |and |with )peppers\b/gi, 'bell peppers'],
  [/\bsliced (?:turkey|chicken)(?=$|,| and | with | on )/gi, '$& breast'],
  [/\b(?:swiss|american)(?=$|,| and | on | with )/gi, '$& cheese'],
  [/\bjacket(?=$|,| and | with | no )/gi, '$& potato'],
  [/\b((?:stew|casserole|goulash|mince) (?:and|with)) dumplings/gi, '$1 suet dumplings'],
  [/(?<=(?:fish|rice|noodles|sushi|chicken|prawns|tofu|ginger) (?:with|and) )soy(?=$|,| and )/gi, '$& sauce'],
  [/\bkrispy kremes?(?=$|,| and | x )/gi, 'krispy kreme doughnut'],
  // Other names of a food.
  [/\b(eggs?) (?:over (?:easy|medium|hard)|sunny[ -]side(?:[ -]up)?)/gi, 'fried $1'],
  [/\band salad (?=baguette|pitt?a|roll|sandwich|wrap)/gi, 'and lettuce '],
  // This number counts the kinds of cheese.
  [/\b(?:three|four|[34]) (?=cheese (?:gnocchi|pasta|ravioli|risotto|sauce|tortellini))/gi, ''],
  // A size in inches is that of a whole pizza.
  [/\bwhole (?=\d{1,2} inch)/gi, ''],
  // The meat goes before the name of the dish.
  [/\b((?:thai )?(?:red|green)) (chicken|duck|beef|pork|prawn|shrimp|fish|tofu) curry/gi, '$2 $1 curry'],
  [/\broast (lamb|pork|turkey|duck|gammon) dinner/gi, '$1 roast dinner'],
];

/** Rewrites the abbreviations and omissions of a typed meal into words that the vocabulary has. */
export function expandShorthand(line: string): string {
  return REPLACEMENTS.reduce((text, [pattern, replacement]) => text.replace(pattern, replacement), line);
}
