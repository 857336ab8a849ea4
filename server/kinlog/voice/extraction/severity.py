"""Severity is filled only from a spoken rating. It is never inferred from the tone of the note."""

import re

from kinlog.voice.extraction.mentions import Mention, apply_corrections, create_mention, has_alternative
from kinlog.voice.extraction.transcript import Transcript

SCALE_PATTERN = re.compile(r"\b(?:on a |a )?(?:scale (?:of |from )?1 to 5|1 to 5 scale)\b|(?<!\d )\bout of 5\b")
NUMBER_PATTERN = re.compile(r"(?<![\d:$£/])(?<!\d\.)(?<!out of )\b([1-5])(?: out of (?:a possible )?5|/5| of 5)?\b")

FILLERS = (
    r"(?:(?:is|was|of|it|it's|that|that's|this|this is|1|1's|as|at|to|be|down|in|wise|level|rating|i|i'd|would|say"
    r"|think|guess|reckon|about|maybe|probably|definitely|easily|honestly|only|just|like|least|got|has)[,:]? ){0,5}"
)
ARTICLE = r"an? (?:solid |definite |strong |low |high |straight |full |good |big |hard |easy |clear )?"
LABEL_PREFIX = rf"\b(?:severity|seriousness|severe|rating|a level|rate|rated)(?:'s)?[,:.?]? {FILLERS}(?:{ARTICLE})?"
JUDGEMENT_PREFIX = (
    r"(?:\b(?:say|saying|call|calling|give|giving|put|putting|mark|marking|log|logging|make|making|score|rank|class"
    r"|go|go with|going with|reckon|guess|think|it's|that's|1's|this is|it is|that is|1 is|feels like|maybe|probably"
    rf"|definitely|easily|only|just|so|be)|[.,?!:]) {FILLERS}(?:{ARTICLE}|level )"
)
PHRASE_END = (
    r"(?:[.,?!;](?!\d)|$| (?:and|but|so|because|cause|cos|since|as|if|for|on|at|given|i|it|he|she|they|we|this|that"
    r"|the|no|not|nobody|nothing|or|maybe|probably|really|honestly|tops|only|just|mostly|mainly|though|overall"
    r"|easily|definitely|today|anyway|severity)\b)"
)
COUNT_SUFFIX = (
    r"[:.]\d| (?:out of \d|and a half|\d|days|nights|times|visits|weeks|weekends|mornings|doses|of (?:the|his|her))"
)
RESULT_PREFIX = r"\b(?:got|scored|scoring|missed|late|attended|cancell?ed) (?:an? |only )?"


def extract_severity(transcript: Transcript) -> int | None:
    text = SCALE_PATTERN.sub("severity", transcript.numeric_text)
    mentions = apply_corrections([create_mention(int(match[1]), match) for match in NUMBER_PATTERN.finditer(text)])
    ratings = [mention for mention in mentions if is_rating(mention)]
    if not ratings or has_alternative(ratings[-1], mentions):
        return None
    return ratings[-1].value


def is_rating(mention: Mention[int]) -> bool:
    if mention.is_followed_by(COUNT_SUFFIX) or mention.is_preceded_by(RESULT_PREFIX):
        return False
    if mention.is_preceded_by(r"(?:\bnot|n't)(?: quite| say| call it| give it| rate it)?(?: an?| severity)? "):
        return False
    if re.search(r"(?:of |/|possible )5", mention.spoken_text) or mention.is_preceded_by(LABEL_PREFIX):
        return not mention.is_preceded_by(r"\b(?:this|that) ") or mention.value != 1
    if mention.is_followed_by(r" (?:for |in |on |on the )?(?:severity|seriousness|scale)\b(?!,? \d)"):
        return mention.is_preceded_by(rf"\b{ARTICLE}|[.,] ")
    is_last_phrase = mention.is_preceded_by(
        rf"\b{ARTICLE}|[.!?] |\bi(?:'d| would|'ll) (?:say|go|go with) "
    ) and mention.is_followed_by(r"\W*$")
    return is_last_phrase or (mention.is_preceded_by(JUDGEMENT_PREFIX) and mention.is_followed_by(PHRASE_END))
