// Spelling alone does not decide pronunciation or word structure. These lists hold the words that
// a rule must include or exclude by name.

/** Compiles whitespace-separated `words` into a whole-word pattern; `*` matches any letters. */
function compileWordList(words: string): RegExp {
  const alternatives = words.trim().replace(/\*/g, '.*').replace(/\s+/g, '|');
  return new RegExp(`^(?:${alternatives})$`);
}

export const PRONOUNCED_FINAL_E_WORDS = compileWordList(`
  abalone aborigine acme acne adobe andante anemone ante apache aphrodite apostrophe attache blase
  cafe calliope canape catastrophe chile chipotle cliche coyote dante dilettante emigre epitome
  facsimile fiance finale forte genre guacamole hyperbole kamikaze karaoke karate latte machete
  macrame maybe minestrone nike padre penelope phoebe posse protege psyche recipe reveille saute
  sesame simile souffle synecdoche tamale tilde tsetse ukulele vigilante yosemite zimbabwe
`);

export const WORDS_WITHOUT_ED_SUFFIX = compileWordList(`
  *hundred sacred naked wicked wretched hatred kindred infrared biped *bred bobsled misled embed
  seabed hotbed riverbed flowerbed flatbed sickbed bloodshed watershed woodshed overfed underfed
  alfred mildred
`);

/** The double consonant belongs to the base word, or the ending is not a suffix. */
export const WORDS_WITHOUT_SUFFIX_DOUBLING = compileWordList(`
  boycott* butt* purr* burr* whirr* herring pudding lemming cunning suggest jagged ragged rugged
`);

/** These end like an inflected -y word, but no base word in -y exists. */
export const WORDS_WITHOUT_Y_BASE = compileWordList(`
  series species rabies movies cookies zombies brownies calories prairies pixies genies goalies
  rookies hoodies smoothies selfies aunties birdies collies magpies neckties veggies hippies
  beanies freebies bookies groupies reveries sorties yuppies untie* belie* underlie* stymie* taxie*
  skied skier soldier cashier frontier barrier terrier glacier premier courier courtier cavalier
  chandelier bombardier brazier brigadier clothier collier farrier glazier gondolier hotelier
  outlier pannier dossier financier plier priest *family emily sicily homily
`);

/** The stem looks as if it had lost an e before -ing, but it never had one. */
export const WORDS_WITHOUT_E_BASE = compileWordList(`
  during viking* peking busing gasing biasing debuting murmuring combating revving sibling*
  duckling* dumpling* seedling* sapling* inkling* weakling* fledgling* foundling* stripling*
`);

export const HARD_CH_WORDS = compileWordList(`
  school schools scholar* scheme* schedul* schooner* chr* chl* ache* aching headache* toothache*
  backache* earache* character* chemic* chemist* chorus* choral chord* chao* choir* chameleon*
  chasm* stomach* echo* anchor* orchestr* orchid* *tech* mechan* monarch* architect* psych*
`);

/** These have a g before e, i or y that is not pronounced as j. */
export const WORDS_WITHOUT_SOFT_G = compileWordList(`
  get* *forget* target* *together* *give* *giving* gift* *girl* gird* girth gear* geese geek*
  gecko* gill* gild* gigg* gidd* gibbon* gimmick* geyser* begin* bagel* tiger* eager* meager
  *burger* *gge* *ggi* *ggy *finger* anger* hang* hunger* sing* linger* longe* longing strong*
  young* *ringer* *ringing stinging swing* bang* genre* beige rouge massag* mirage* collage*
  camouflag* sabotag* corsage* regime
`);

/** One letter of an apparent blend is silent or belongs to another sound. */
export const WORDS_WITH_FALSE_BLEND = compileWordList(`
  *sce* *sci* scy* muscl* isl* aisle* *stle* *stling *sten *stene* *stening *stens *ften* *stm*
  *stn* *answer* *sword* two* *could* would* should should'* shouldn't *half* calf* *alk* *olk*
  receipt* pt* *mpt* handsome* handkerchief* sandwich* indict* raspberr* unkn* solder* *ngly
`);

/** The letters of an apparent digraph are pronounced separately, or as one of them. */
export const WORDS_WITH_FALSE_DIGRAPH = compileWordList(`
  *thouse* *shouse* *thood* *thole* *thold* *thead* *thill* *theart* *thand* *thawk* grasshopper*
  mishap* mishear* mishandl* dishon* disheart* thom* thyme thai* thames asthma* isthmus yacht*
  posthum*
`);

/** The letters of an apparent vowel team are in different syllables or do different jobs. */
export const WORDS_WITH_FALSE_VOWEL_TEAM = compileWordList(`
  naiv* dais laity hawaii* *aism reen* reem* reex* reest* reelect* reeval* reeduc* preem* preex*
  *create* *creati* *creato* *react* readjust* readmi* reab* reacq* reaff* reagent* reali*
  unreali* reallo* reani* reapp* reass* reaw* preamb* deact* *theat* *ceab* *geab* *keab* *meab*
  *leab* *geanc* *geant* ideal* ideas areas cereal* surreal* *oreal* *ineal *neas montreal
  ocean* european* caribbean korean* *anean *acean* chilean* *ulean aegean nausea* permea* *lineat*
  laureate* *eage pancrea* caveat* beatri* seattle meander* genealog* oleander* boas koala* oas*
  noah coali* coales* coag* coau* *zoa* *choa* croat* *oact* *cooperat* zoolog* heroi* stoic* *oism
  egoist* soloist* oboist* *zoic coinc* *geois* patois chamois *uity *uities *uition* jesuit*
  suite* suici* louis* *ouett* bedouin* kiev soviet*
`);

/** Closed syllables whose vowel is not short. */
export const WORDS_WITHOUT_SHORT_VOWEL = compileWordList(`
  *ind* *ild* *igh* *ign* climb* pint* ninth* christ isl* title* *old* *oll* *olt* *olk* *olst*
  most* post* host* ghost* both comb* tomb* womb* gross* clothed clothing wolf* whom only gopher*
  trophy kosher *all* *alk* *alm* *alt* *ald* *wa* wha* *qua* *ang* *ank* *aste* *asti* *asty
  ach* bathed bathing chamber* father* yacht* pull* bull* full* push* bush* puss* pudding* put*
  butch* *ruth* pretty cipher* lichen* ether chic skis ok
`);

export const O_AS_SHORT_U_WORDS = compileWordList(`
  lov* glove* above shove* dove doves oven* cover covers covered covering discover* uncover*
  recover* govern* come comes coming becom* welcom* some* done none other* mother* brother*
  smother* another nothing month* money monk* monday* honey* front* son sons ton tons won wonder*
  among* tongue* dozen* color* colour* comfort* comfy company stomach* spong* onion* of from
`);

/** The first syllable is an unstressed be-, de-, re- or pre-. */
export const WORDS_WITH_WEAK_PREFIX = compileWordList(`
  because before began begin* begun belie* behav* behind between became becom* belong* below
  beside* decid* decei* decis* depend* delight* defen* describ* destroy* design designed delay*
  receiv* remem* remind* remov* remain* reply replie* repeat* report* return* result* reward*
  requir* refus* prepare* pretend* prevent*
`);

/** The last syllable looks weak but carries the stress. */
export const WORDS_WITH_FINAL_STRESS = compileWordList(`
  *stand* *mend* *hend* *spond* *sent* *vent* *tend* *print* *plant* *trust* *self advanc*
  enhanc* romanc* defence* offence* commenc* success* cadet* canal* cement* enchant* patrol*
  violin* hotel* motel* sedan* salon* japan massage* mirage* collage* garage* *theless unable
  enable* disable* unstable upon within possess harass outrun* clarinet* quartet* canary
  impolite* reunite
`);
