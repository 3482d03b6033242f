export const en = {
  "common": {
    "appName": "Turndown",
    "languageName": "English",
    "advisory": "Advisory model — always sample.",
    "back": "Back",
    "close": "Close",
    "cancel": "Cancel",
    "delete": "Delete",
    "remove": "Remove",
    "tryAgain": "Try again",
    "loading": "Loading",
    "optional": "Optional",
    "search": "Search",
    "none": "None",
    "saved": "Saved",
    "nothingChanged": "The file was refused. Nothing has changed.",
    "heats_one": "{{count}} heat",
    "heats_other": "{{count}} heats"
  },
  "nav": {
    "start": "Start",
    "heats": "Heats",
    "trend": "Trend",
    "shift": "Shift",
    "calibration": "Calibration",
    "settings": "Settings",
    "help": "Help"
  },
  "keypad": {
    "name": "Keypad",
    "point": "Decimal point",
    "backspace": "Erase last digit",
    "next": "Next",
    "hide": "Hide keypad"
  },
  "refusal": {
    "notSaved": "Not saved — retry",
    "notExported": "Not exported — retry",
    "partlyExported": "Exported without the unreadable part — retry",
    "invalid": "Check the marked fields",
    "logbookFull": "The logbook is full: export it, then delete all data",
    "historyFull": "No room: remove an earlier import",
    "noSuchHeat": "No such heat",
    "beforeHeat": "The time is before the heat",
    "inFuture": "The time is in the future",
    "incomplete": "Carbon and temperature are both needed",
    "tooLate": "The {{correctionHours}} hours have passed",
    "tooManyEvents": "This heat’s timeline is full",
    "turnedDown": "The heat has been measured",
    "outdated": "The imports have changed — retry",
    "inUse": "Saved heats use it, so it and its name stay",
    "storageFull": "Not saved — retry. Storage is full: free some space first",
    "noRoom": "No room for this backup. Free some space, then retry",
    "notThatExport": "That is not the whole export — choose again"
  },
  "replacing": {
    "title": "The stored data is changing",
    "text": "Keep Turndown open. This screen returns by itself when it is done."
  },
  "progress": {
    "reading": "Reading the file",
    "exporting": "Writing the file",
    "restoring": "Restoring",
    "importing": "Importing",
    "deleting": "Deleting",
    "learning": "Learning from the measured heats",
    "upgrading": "Converting the heats"
  },
  "quantity": {
    "hmMass": "Mass",
    "hmTemp": "Temperature",
    "hmC": "Carbon C",
    "hmSi": "Silicon Si",
    "hmMn": "Manganese Mn",
    "hmP": "Phosphorus P",
    "hmS": "Sulphur S",
    "targetC": "Target carbon",
    "targetT": "Target temperature",
    "o2Volume": "Oxygen",
    "c": "Carbon",
    "t": "Temperature",
    "capacity": "Vessel capacity",
    "o2Flow": "Oxygen flow",
    "limeCaO": "Lime CaO fraction",
    "alpha": "Bias gain α",
    "blowTimeMin": "Blow time",
    "basicity": "Basicity",
    "slagMass": "Slag",
    "steelYield": "Steel",
    "load": "Load",
    "biasC": "Bias C",
    "biasT": "Bias T",
    "mass": "Mass",
    "p": "Phosphorus",
    "mn": "Manganese",
    "s": "Sulphur",
    "tapWeight": "Steel wanted",
    "kilograms": "Mass",
    "counter": "Oxygen counter",
    "extraSilica": "Silica from elsewhere",
    "mgOAim": "MgO aim",
    "content": "Content",
    "price": "Price per tonne"
  },
  "problem": {
    "empty": "Enter {{range}}",
    "notANumber": "Not a number. Enter {{range}}",
    "outOfRange": "Only {{range}}"
  },
  "mode": {
    "name": "Mode",
    "recipe": "Recipe",
    "forecast": "Forecast"
  },
  "model": {
    "title": "Model",
    "calibrated": "{{model}}, calibrated",
    "uncalibrated": "{{model}}, not calibrated",
    "balance": {
      "name": "Heat balance",
      "sentence": "Works out where the oxygen and the heat go. Use this one unless you have a reason not to."
    },
    "linear": {
      "name": "Shop formula",
      "sentence": "A straight-line rule of thumb. Uncalibrated, it reads 150–240 °C too hot on real heats.",
      "ignores": "The shop formula has heat terms only for scrap, lime, dolomite and ore. The temperature leaves the other additions out."
    }
  },
  "source": {
    "sublance": "Sublance",
    "lab": "Lab"
  },
  "status": {
    "predicted": "Awaiting",
    "measured": "Measured",
    "outlier": "Outlier",
    "needsC": "Awaiting carbon",
    "needsT": "Awaiting temperature",
    "spoilt": "Spoilt"
  },
  "start": {
    "newHeat": "New heat",
    "awaiting": "Awaiting measurement ({{waiting}})",
    "latest": "Last heats",
    "empty": "No heats yet",
    "emptyText": "Enter a charge to get its oxygen and coolant. Each measurement then makes the next heat more accurate.",
    "first": "Set up the first heat"
  },
  "bias": {
    "title": "Bias for the next heat",
    "inMemory": "{{heats}} of {{size}} heats in memory",
    "capped": "The bias is at its limit. Only calibration can correct more."
  },
  "hitRate": {
    "title": "Hit rate",
    "modelAlone": "Model alone",
    "withCorrection": "With correction",
    "notEnough": "Not enough data",
    "needs": "It takes {{heats}} measured heats.",
    "basis": "Last {{heats}} measured heats.",
    "dropped_one": "{{count}} outlier dropped.",
    "dropped_other": "{{count}} outliers dropped."
  },
  "notLearning": {
    "title": "Turndown is not learning",
    "accept": "The last {{outliersInARow}} measurements were too far off to teach the bias. Calibrate, below.",
    "wait": "The last {{outliersInARow}} measurements were too far off to teach the bias. Check the probe and the inputs. From {{calibrationHeats}} heats on, measured or imported, you can calibrate.",
    "restart": "The last {{outliersInARow}} measurements were too far off to teach the bias. Check the probe and the inputs. If the process has changed, restart the calibration."
  },
  "offer": {
    "error": "Typical error",
    "before": "Before",
    "after": "After",
    "accept": "Calibrate",
    "accepting": "Calibrating…",
    "accepted": "Calibration is on",
    "clear": {
      "title": "Turndown can fit your converter",
      "text": "Calibrated, it would have come clearly closer on your last {{heats}} heats. Each was predicted from the heats before it."
    },
    "unclear": {
      "title": "No clear gain from calibration yet",
      "text": "These are the errors on your last {{heats}} heats, each predicted from the heats before it. You can calibrate all the same."
    }
  },
  "setup": {
    "title": "Heat setup",
    "hotMetal": "Hot metal",
    "charge": "Scrap and fluxes",
    "scrapCharged": "Scrap already charged",
    "moreAdditions": "More additions",
    "lastHeat": "carried over",
    "typical": "typical value",
    "outsideWindow": "Outside the window",
    "save": "Save heat",
    "saved": "Heat {{number}} saved",
    "unapplied": "Advice not applied",
    "fixFirst": "A field is invalid",
    "afresh": "Start afresh",
    "check": "Check: {{names}}"
  },
  "results": {
    "oxygen": "Oxygen to blow",
    "oxygenAsEntered": "Oxygen for the charge as entered",
    "endCarbon": "End carbon",
    "tapTemperature": "Tap temperature",
    "window": "Window {{range}}",
    "invalid": "No results until these are valid",
    "warnings": "Warnings",
    "noWarnings": "No warnings",
    "likely": "8 in 10: {{range}}",
    "checkWeights": "Check the weights",
    "farFrom": "This is far from any heat here. They end at {{range}}.",
    "endP": "End P",
    "quiet": "A grey warning is likely, not certain: part of the model’s range would not raise it."
  },
  "warning": {
    "overload": {
      "name": "Overload",
      "short": "{{excess}} too much",
      "long": "Hot metal and scrap exceed the vessel’s capacity by {{excess}}. It may slop. Charge less."
    },
    "overheating": {
      "name": "Overheating",
      "short": "well over {{tMax}}",
      "long": "The heat ends more than {{overheatingMargin}} above {{tMax}}, which wears the lining. Add coolant."
    },
    "coldCharge": {
      "name": "Cold charge",
      "short": "under {{tMin}}",
      "long": "The heat ends under {{tMin}} and would need a reblow. Take out coolant."
    },
    "overOxidation": {
      "name": "Over-oxidation",
      "short": "burns iron",
      "long": "So little carbon is left that oxygen burns iron. That costs yield, lining and alloys. Blow less."
    },
    "carbonOffGrade": {
      "name": "Carbon off grade",
      "short": "outside {{window}}",
      "long": "End carbon is outside the grade’s {{window}}. Change the oxygen or the target."
    },
    "pReversion": {
      "name": "P reversion",
      "short": "hot, and short of lime",
      "long": "Above {{reversionTemperature}} a slag with basicity under {{reversionBasicity}} gives phosphorus back to the steel. Add lime or cool."
    },
    "basicity": {
      "name": "Basicity",
      "short": "outside {{basicity}}",
      "long": "Basicity is outside {{basicity}}. Too low holds phosphorus badly and attacks the lining; too high leaves lime undissolved."
    },
    "sulphur": {
      "name": "Sulphur",
      "short": "over {{sMax}}",
      "long": "About {{sulphur}} of sulphur will be left, and the grade allows {{sMax}}. Desulphurise the hot metal, or in the ladle."
    },
    "phosphorus": {
      "name": "Phosphorus",
      "short": "over {{pMax}}",
      "long": "About {{phosphorus}} of phosphorus will be left, and the grade allows {{pMax}}. More lime and a cooler end take it out."
    }
  },
  "unreachable": {
    "title": "Target not reachable",
    "coolantFull": "Scrap and coolant are at their limits.",
    "noCoolantLeft": "Too cold even with no scrap or ore.",
    "noOreLeft": "Too cold with no ore, and the scrap is charged.",
    "carbonFloor": "The model blows no lower than {{carbonFloor}} before bias.",
    "mostOxygen": "That carbon needs more than the limit of {{mostOxygen}}.",
    "leastOxygen": "That carbon needs less than the limit of {{leastOxygen}}.",
    "oreFull": "The coolant is at its limit, and the scrap is charged.",
    "nearest": "The nearest is {{nearest}}.",
    "nearestAdvised": "With all advice applied, the nearest is {{nearest}}.",
    "fuelFull": "Too cold even with the fuel at its limit.",
    "vessel": "No charge within the vessel’s limits makes that weight of steel.",
    "allCharged": "Too cold, and the coolant is already in the vessel."
  },
  "oddBlow": {
    "tooShort": "This blow is far too short",
    "tooLong": "This blow is far too long",
    "needs": "{{grade}} needs about {{oxygen}} on this charge."
  },
  "suggestion": {
    "add": "Add {{amount}} {{material}}",
    "remove": "Take out {{amount}} {{material}}",
    "oxygen": {
      "recipe": "Oxygen {{change}}",
      "forecast": "With oxygen {{change}}, so carbon holds"
    },
    "apply": "Apply",
    "applyAll": "Apply all",
    "undo": "Undo",
    "raises": "Then warns: {{warnings}}",
    "done": "Done",
    "then": "Heat then {{temperature}}",
    "order": "{{hotMetal}} hot metal, {{scrap}} scrap",
    "for": {
      "basicity": "For basicity",
      "phosphorus": "For phosphorus, {{phosphorus}} on target",
      "mgO": "For MgO {{mgO}}"
    }
  },
  "why": {
    "title": "Why this number",
    "term": {
      "carbon": "Burning carbon",
      "silicon": "Burning silicon",
      "manganesePhosphorus": "Burning Mn and P",
      "iron": "Burning iron",
      "constant": "The formula’s constant",
      "scrap": "Scrap",
      "ore": "Ore and other coolant",
      "fluxes": "Fluxes",
      "offGas": "Off-gas",
      "losses": "Losses",
      "calibration": "Calibration",
      "bias": "Bias"
    },
    "range": "The bracket under a gauge is the prediction, plus where 8 in 10 of the model’s recent errors fell.",
    "history": "8 in 10 heats like this one ended at {{carbon}} carbon and {{temperature}}. That includes what the blowers corrected on the way, so it barely moves with a wrong charge, and drives no advice.",
    "unlike": "It has no heat with a charge, target and prediction like these, so it gives no figure.",
    "slag": "Slag, {{mass}} with gangue",
    "lime": {
      "basicity": "Basicity sets the lime: {{lime}} reaches {{basicity}}.",
      "phosphorus": "Phosphorus sets the lime: {{lime}} holds it to {{pMax}} on target."
    }
  },
  "log": {
    "title": "Change log",
    "emptyDraft": "Suggestions that you apply are listed here.",
    "basicity": "basicity was low",
    "tooHot": "was too hot",
    "tooCold": "was too cold",
    "correction": "measurement corrected",
    "holdCarbon": "to hold the carbon",
    "tooBasic": "basicity was high",
    "phosphorus": "for phosphorus",
    "mgO": "for the MgO aim",
    "order": "for the steel wanted",
    "update": "charge updated"
  },
  "heat": {
    "title": "Heat {{number}}",
    "grade": "Grade",
    "plantNumber": "Plant’s heat number",
    "predicted": "Predicted",
    "measured": "Measured",
    "error": "Error",
    "measure": "Measure",
    "measureNumber": "Measure heat {{number}}",
    "outcome": "Prediction and measurement",
    "window": "Window",
    "target": "Target",
    "modelValue": "Model",
    "biasApplied": "Bias",
    "predictionError": "Prediction error",
    "modelError": "Model error",
    "historyRange": "Plant history",
    "inMemory": "in the bias memory",
    "notInMemory": "not in the bias memory",
    "errorAsBlown": "The blow left the plan, so the model error is taken on what was really blown.",
    "snapshot": "As saved",
    "blow": "Blow",
    "missing": "It may have been deleted. Look for it in the heat list.",
    "delete": "Delete heat",
    "deleteTitle": "Delete heat {{number}}?",
    "deleteText": "Its measurement and log go with it, and the bias is worked out again without it. This cannot be undone.",
    "deleted": "Heat {{number}} deleted",
    "spoilt": "Spoilt heat, such as by slopping or a bad probe: do not learn from it",
    "modelAsBlown": "Model, as blown"
  },
  "list": {
    "search": "Search by number",
    "allGrades": "All grades",
    "status": "Status",
    "statuses": {
      "all": "Any status",
      "predicted": "Awaiting",
      "measured": "Measured",
      "outlier": "Outliers"
    },
    "noMatch": "No heat matches",
    "noMatchText": "Try another number, grade or status.",
    "clear": "Clear filters",
    "export": "Export CSV",
    "matching_one": "{{matching}} of {{count}} heat",
    "matching_other": "{{matching}} of {{count}} heats"
  },
  "measure": {
    "title": "Measurement",
    "enter": "Enter measurement",
    "correct": "Correct measurement",
    "source": "Source",
    "takenAt": "Time",
    "date": "Date",
    "mayWait": "One value can wait for the other. The heat teaches once it has both.",
    "asBlown": "As blown",
    "asBlownText": "The totals up to this measurement. Change them only if the blow went otherwise. Later reblows are added by themselves.",
    "afterReading": "This heat has a reading. Check that “As blown” holds all the oxygen and coolant that went in.",
    "asPlanned": "as planned",
    "was": "saved: {{amount}}",
    "planned": "planned {{amount}}",
    "save": "Save measurement",
    "saveHalf": "Save, complete later",
    "saved": "Measurement saved",
    "savedHalf": "Saved. It waits for its other value.",
    "correcting": "It can be corrected until {{until}}. The old values go to the change log.",
    "closed": "This measurement was entered over {{correctionHours}} hours ago and can no longer be corrected.",
    "timeProblem": {
      "beforeHeat": "Before the heat was saved, {{created}}",
      "inFuture": "In the future",
      "notADate": "Enter day/month/year",
      "notATime": "Enter as 1430",
      "skippedByClockChange": "The clocks skipped this time"
    },
    "lab": "Lab results",
    "enterLab": "Enter the lab’s results"
  },
  "outlier": {
    "ask": "Is this right?",
    "c": "Carbon is {{error}} from the model, past the limit of ±{{limit}}.",
    "t": "Temperature is {{error}} from the model, past the limit of ±{{limit}}.",
    "willBe": "It will be stored as an outlier, and will not move the bias or the hit rate.",
    "means": "It counts in neither the bias nor the hit rate.",
    "cleared": "Under the model as it is now it is within the limit, so it counts in the bias.",
    "confirm": "Yes, save it"
  },
  "finish": {
    "reading": "In-blow reading",
    "readingText": "A temperature is enough to see what is left to do. It is logged, and never teaches.",
    "reblowText": "Enter what went in since the last sample, not the heat’s totals.",
    "from": "From {{sample}}.",
    "oxygen": "Extra oxygen",
    "seconds": "Blow for",
    "expect": "Expect {{end}}.",
    "stillCold": "No reblow can warm it enough, since carbon must not go under {{reblowFloor}}. Make up {{gap}} in the ladle.",
    "stillHot": "Even with all the coolant that the vessel takes, it stays {{gap}} too hot. Wait, and rock the vessel.",
    "sample": "Further sample",
    "reblowOrCooling": "Reblow or cooling",
    "otherAmounts": "Log other amounts",
    "followed": "Done as advised",
    "log": "Log it",
    "logged": "Logged",
    "carbonAssumed": "The carbon is not measured: it is assumed to be as predicted for the oxygen blown.",
    "likelyP": "Likely phosphorus {{phosphorus}}, against a limit of {{limit}}.",
    "lab": {
      "tap": "No need to wait for the lab.",
      "waitForLab": "More than 1 in 10 such heats are over it."
    },
    "overLimit": "The lab found {{found}}, and the grade allows {{limit}}.",
    "cureP": "Reblow with lime, or divert the heat to another grade.",
    "cureInLadle": "Treat it in the ladle, or divert the heat to another grade.",
    "recarburise": "Carbon ends under the grade’s. Put {{carbon}} of carbon back in the ladle."
  },
  "trend": {
    "basis_one": "{{count}} measured heat",
    "basis_other": "Last {{count}} measured heats",
    "empty": "Nothing measured yet",
    "emptyText": "Enter a heat’s measurement, and its error shows here.",
    "showTable": "Show as table",
    "showCharts": "Show as charts",
    "noCharts": "This browser cannot draw the charts, so here are their figures.",
    "chart": {
      "c": "Carbon error, %",
      "t": "Temperature error, °C",
      "axis": "Heat number",
      "spoken": "Chart: {{title}}. The table has the same figures.",
      "p": "Phosphorus, %"
    },
    "legend": {
      "error": "Measured − model",
      "bias": "Bias",
      "band": "±{{tolerance}}",
      "outlier": "Outlier, at the edge if past it",
      "reset": "Reset"
    },
    "column": {
      "heat": "Heat",
      "errorC": "C error, %",
      "biasC": "C bias, %",
      "errorT": "T error, °C",
      "biasT": "T bias, °C"
    },
    "reset": "Reset memory",
    "resetTitle": "Reset the bias memory?",
    "resetText": "Both biases go to 0, and the heats saved so far never enter the memory again. The heats and the hit rate stay.",
    "resetConfirm": "Reset",
    "wasReset": "Memory reset",
    "labLegend": {
      "error": "Lab",
      "bias": "Predicted",
      "band": "Up to {{tolerance}}",
      "outlier": "Over its grade’s limit"
    }
  },
  "record": {
    "title": "Track record",
    "model": "Model",
    "history": "Plant history",
    "median": "Median of last {{baselineHeats}}",
    "errorC": "C error",
    "errorT": "T error",
    "hits": "Hits",
    "basis": "Mean errors on the same {{heats}} heats, outliers included. Only the model can give a recipe.",
    "needs": "From {{recordHeats}} measured heats on, this compares the model with simply repeating recent results.",
    "noHistory": "Plant history joins in once it has {{historyHeats}} heats to go on."
  },
  "shift": {
    "title": "Shift report",
    "earlier": "Earlier shift",
    "later": "Later shift",
    "day": "Day",
    "now": "Current",
    "running": "In progress",
    "print": "Print",
    "share": "Share PDF",
    "empty": "No heats in this shift",
    "emptyText": "A heat counts in the shift in which it was saved. The arrows lead to other shifts.",
    "figure": {
      "heats": "Heats",
      "steel": "Steel",
      "inWindow": "Inside the window",
      "oxygen": "Oxygen",
      "flux": "Flux",
      "reblows": "Reblows",
      "alloys": "Alloys"
    },
    "section": {
      "accuracy": "Accuracy",
      "grades": "Heats by grade",
      "bias": "Bias, start to end",
      "warnings": "Warnings"
    },
    "measuredInWindow": "Measured inside the window",
    "outOf": "{{part}} of {{whole}}",
    "hitRateModel": "Hit rate, model alone",
    "hitRateCorrected": "Hit rate, with correction",
    "outliers": "Outliers",
    "note": "Handover note",
    "notePlaceholder": "What should the next shift know?",
    "partial": "Some stored heats could not be read, so this report may lack heats."
  },
  "calibration": {
    "learned": "What Turndown has learned",
    "basis": "From the last {{heats}} heats, as of {{date}}. It keeps itself current.",
    "standingIn": "This is the earlier calibration. It stands in until there are {{calibrationHeats}} heats to fit a new one on.",
    "oxygen": "Oxygen against the model",
    "temperature": "Temperature against the model",
    "here": "On your typical heat",
    "inModel": "Model alone",
    "cools": "{{cause}} cools {{effect}} here",
    "heats": "{{cause}} adds {{effect}} here",
    "bounded": "Each coolant keeps {{physicalShare}} of its physical effect, so recipes stay true to the physics.",
    "tooFew": "Too few heats to learn from",
    "tooFewText": "Calibration needs {{calibrationHeats}} measured heats and has {{heats}}. Keep measuring, or import past heats.",
    "remove": "Remove calibration",
    "removeTitle": "Remove the calibration?",
    "removeText": "New heats then use the plain model. Saved predictions stay, and calibration is offered again while it would help.",
    "processChange": "After a process change",
    "processChangeText": "With a new lining, lance or scrap mix, older heats mislead. Calibration and plant history can start again from today.",
    "restartedAt": "Learning since {{date}}",
    "restart": "Restart from today",
    "restartTitle": "Restart learning from today?",
    "restartText": "Earlier heats and imports stay stored, but no longer teach. A calibration in use stands in until five new heats are measured. This cannot be undone.",
    "restartConfirm": "Restart"
  },
  "history": {
    "imported": "Past heats",
    "text": "Heats from the plant’s own log teach calibration and plant history. They never enter the heat list, the bias or the hit rate.",
    "import": "Import past heats",
    "removeTitle": "Remove these past heats?",
    "removeText": "Calibration and plant history are worked out again without {{name}}.",
    "pickTitle": "Choose the plant’s log",
    "pickText": "An Excel workbook, or text as Excel saves it, with one heat to a row. Up to {{megabytes}} MB and {{rows}} rows. You see what was understood before anything is stored.",
    "pick": "Choose a file",
    "template": "Get a template file",
    "otherFile": "Choose another file",
    "columns": "Columns",
    "columnsText": "Check each median against what you know of the plant. Two columns with one meaning are added up. An empty or zero addition is none; a zero measurement is not measured.",
    "example": "Such as {{example}}",
    "unnamed": "Column {{number}}",
    "unit": "Unit: {{name}}",
    "oneValue": "{{name}} for every heat",
    "preview": "Preview",
    "new": "New",
    "held": "Already held",
    "leftOut": "Left out",
    "cause": {
      "empty": "The cell is empty.",
      "notANumber": "“{{cell}}” is not a number.",
      "outOfRange": "“{{cell}}” is outside {{range}}. Check the column and its unit.",
      "notMeasured": "Zero means not measured.",
      "misaligned": "Too many or too few cells. A decimal comma between commas needs quotes.",
      "summary": "A summary, and no heat.",
      "repeated": "The same heat stands in an earlier row.",
      "noConverter": "It names no converter."
    },
    "rows_one": "Row {{rows}}.",
    "rows_other": "{{count}} rows: {{rows}}",
    "confirm_one": "Import {{count}} heat",
    "confirm_other": "Import {{count}} heats",
    "done_one": "{{count}} heat imported",
    "done_other": "{{count}} heats imported",
    "refusal": {
      "tooLarge": "It is larger than {{megabytes}} MB. Keep only the most recent heats and the columns needed.",
      "tooManyRows": "It has more than {{rows}} rows. Keep only the most recent heats.",
      "tooManyColumns": "It has more than {{columns}} columns. Keep only those of the template.",
      "noTable": "It has no headings with rows under them. Start from the template.",
      "openQuote": "A quotation mark in row {{row}} is never closed. Remove it and try again.",
      "notOpened": "It could not be opened. Copy it to this device and try again.",
      "unpacksTooLarge": "Unpacked, the workbook is larger than {{unpackedMegabytes}} MB. Keep only the sheet with the most recent heats.",
      "notAWorkbook": "It is an older, protected or damaged workbook. Save it as .xlsx without a password, or as CSV."
    },
    "median": "Median {{median}}",
    "emptyColumn": "Empty",
    "notUsed": "Not used",
    "meaning": "Meaning of {{name}}",
    "questions": "Questions",
    "asShown": "Yes, as shown",
    "answerFirst": "Nothing is stored until each question is answered.",
    "mended": "Mended",
    "oldest": "Oldest",
    "showLeftOut": "See every row left out",
    "earlierRows": "Earlier rows",
    "laterRows": "Later rows",
    "sheet": "Sheet",
    "script": "Script of the file",
    "scripts": {
      "utf-8": "Unicode, UTF-8",
      "windows-1253": "Greek",
      "windows-1252": "Western European",
      "windows-1250": "Central European",
      "windows-1251": "Cyrillic",
      "windows-1254": "Turkish",
      "utf-16le": "Unicode, UTF-16"
    },
    "newConverter": "A new converter",
    "converterNamed": "Converter “{{name}}” of the file is",
    "converterOfAll": "These heats were blown in",
    "converterNotAdded": "converter {{name}} is not added yet",
    "teachesNoMore": "from before the restart",
    "beforeRestart_one": "{{count}} heat is not known to be newer than the restart of learning. It is stored, and does not teach.",
    "beforeRestart_other": "{{count}} heats are not known to be newer than the restart of learning. They are stored, and do not teach.",
    "undatedAreNew": "The heats with no date were blown since the restart",
    "question": {
      "script": "The column headings or the grades come out garbled. Which script was the file saved in?",
      "sheet": "Several sheets hold heats: {{names}}. Which one is to be imported now?",
      "lacking": "No column gives: {{names}}. Which column is it? If there is none, give one value for every heat.",
      "meaning": "Does column “{{column}}” mean {{meaning}}?",
      "basis": "Column “{{column}}” is a share, or per tonne. Of what?",
      "total": "Column “{{column}}” is not the only one of its kind. It may be a further part, or only a plan or a total. Is it to be added to the others?",
      "dateOrder": "The dates in column “{{column}}” read either way. Does the day or the month come first?",
      "twice": "Column “{{column}}” is not the only one that means {{meaning}}. Which one is to be used?",
      "noDates": "Column “{{column}}” does not read as dates. Is the order wrong, or is it something else?",
      "manyConverters": "Column “{{column}}” names more converters than a shop has. What is it?",
      "median": "As {{meaning}}, column “{{column}}” has a median of {{median}}, and converters have {{usual}}. What is its unit, or its meaning?"
    },
    "units": {
      "t": "t",
      "kg": "kg",
      "kgPerCharge": "kg/t of charge",
      "kgPerHotMetal": "kg/t of hot metal",
      "kgPerSteel": "kg/t of steel",
      "percentOfCharge": "% of charge",
      "percentOfHotMetal": "% of hot metal",
      "fractionOfCharge": "Fraction of charge",
      "percent": "%",
      "points": "Points, 0.01 %",
      "thousandths": "0.001 %",
      "ppm": "ppm",
      "fraction": "Fraction of 1",
      "celsius": "°C",
      "fahrenheit": "°F",
      "kelvin": "K",
      "nm3": "Nm³",
      "thousandNm3": "1000 Nm³",
      "nm3PerCharge": "Nm³/t of charge",
      "nm3PerHotMetal": "Nm³/t of hot metal",
      "nm3PerSteel": "Nm³/t of steel",
      "dayFirst": "Day first",
      "monthFirst": "Month first",
      "none": "No unit",
      "perMille": "‰"
    },
    "noColumn": "No column"
  },
  "settings": {
    "atOnce": "Changes apply at once",
    "stillInUse": "Still in use: {{value}}",
    "alphaText": "A higher α follows the last heat more closely. A lower one is steadier.",
    "language": "Language",
    "shifts": "Shift start times",
    "shift": "Shift {{number}}",
    "shiftProblem": {
      "notATime": "Enter as 0600",
      "twice": "Given twice"
    }
  },
  "data": {
    "title": "Data",
    "text": "An automatic copy on this device guards against faults of its storage. Only a backup kept elsewhere outlives the device.",
    "lastExport": "Last checked backup: {{date}}",
    "neverExported": "No checked backup yet",
    "overdue": "Some data is on this device alone. Save a backup at least every {{exportDays}} days.",
    "export": "Export backup",
    "exported": "Backup written",
    "import": "Import backup",
    "deleteAll": "Delete all data",
    "deleteTitle": "Delete all data?",
    "deleteText": "Every heat, note, import and setting, and all that was learned, is removed from this device. Only an export can bring it back.",
    "deleteConfirm": "Delete everything",
    "saveToFolder": "Save to a folder",
    "daily": "A backup goes to the chosen folder on each day that has changes.",
    "unchecked": "Turndown cannot see whether the file arrived. It counts as a backup once you have checked it.",
    "check": "Check the exported file",
    "mayEvict": "This browser may delete the data",
    "mayEvictText": "It can evict a site’s data when space is short, or after a week unused.",
    "stillMayEvict": "It gave no promise. Install Turndown on the home screen from an https address, and keep backups.",
    "askToKeep": "Ask it to keep the data"
  },
  "restore": {
    "title": "Replace all data?",
    "text": "This backup is from {{date}} and holds {{heats}}. It replaces everything on this device, settings included.",
    "inFile": "In the file",
    "here": "Here now",
    "confirm": "Replace",
    "done": "Backup restored",
    "refusal": {
      "tooLarge": "It is larger than the limit of {{megabytes}} MB.",
      "tooManyHeats": "It holds more than the limit of {{heats}} heats.",
      "notABackup": "It is not a Turndown backup. Choose a file that Export backup made.",
      "newerVersion": "It was made by a newer version of Turndown. Update this app first.",
      "brokenOff": "It is damaged: it breaks off or is no longer valid JSON. Try another copy.",
      "damaged": "It is damaged at {{where}}. Try another copy.",
      "notOpened": "It could not be opened. Copy it to this device and try again."
    }
  },
  "recovery": {
    "title": "Recovery",
    "unreadable": "Some stored data could not be read",
    "allWell": "Nothing has failed to load",
    "carryOn": "The rest is safe, and you can carry on. An export leaves the unreadable part out.",
    "open": "See what is affected",
    "kept": "It is left exactly as it is and never written over. Importing a backup replaces it.",
    "part": {
      "heats": "Heats {{from}} to {{to}}, as far as they were saved before the fault.",
      "index": "Part of the search index. No heat is lost.",
      "past": "Some imported past heats. Remove that import and add it again.",
      "notes": "One month of handover notes.",
      "draft": "The heat that was being set up.",
      "root": "A copy of the settings and the calibration. Check both before the next heat."
    },
    "rescue": "Take your data out",
    "backupHolds": "A backup holds all that can be read, and imports on any device.",
    "rawHolds": "The raw data is everything as stored, damaged parts included, for someone to repair.",
    "exportRaw": "Export raw data",
    "otherTab": {
      "title": "Turndown is open in another tab",
      "text": "Only one tab may keep the logbook. Close the other one, and this one carries on by itself."
    },
    "newerVersion": {
      "title": "This data is from a newer version",
      "text": "It has not been touched. Update Turndown to open it."
    },
    "storageFailed": {
      "title": "Storage could not be read",
      "text": "Nothing has been changed. Try again, or restart the device. A browser must be allowed to store data for this site."
    },
    "rootSilent": {
      "title": "The settings could not be read",
      "text": "Nothing has been changed, and the fault may pass: try again, or restart the device. If it stays, you can carry on with your heats, default settings and no calibration.",
      "insist": "Carry on with default settings"
    },
    "crash": {
      "title": "This screen has failed",
      "text": "Your heats, and the heat that you were setting up, are safe."
    },
    "notFound": {
      "title": "There is no such screen",
      "text": "The address may be mistyped.",
      "way": "Go to Start"
    },
    "upgrading": {
      "title": "Bringing your data up to date",
      "text": "This happens once. If it is cut off, nothing is lost and it starts again next time."
    },
    "upgradeUnwritten": {
      "title": "The data could not be brought up to date",
      "text": "Nothing is lost. For a moment it needs room for a second copy: free some space on the device, then try again."
    },
    "upgradeUnread": {
      "title": "Part of the data could not be read",
      "text": "Nothing has been changed, and the fault may pass: restart the device and try again. If it stays, you can carry on without that part. It is kept as it is.",
      "insist": "Carry on without it"
    }
  },
  "help": {
    "summary": "Models, terms and version",
    "balance": {
      "title": "Heat balance",
      "text": "Counts the heat from burning carbon, silicon and iron against what scrap, ore and fluxes take. Under {{criticalCarbon}} carbon leaves ever more slowly, and spare oxygen burns iron. It assumes clean scrap, a hot vessel and usual lance practice."
    },
    "linear": {
      "title": "Shop formula",
      "text": "Assumes that carbon falls in a straight line with oxygen, and that each addition cools by a fixed amount. It knows nothing of the oxygen in ore. Uncalibrated it reads far too hot, so do not follow its coolant."
    },
    "bias": {
      "title": "Bias",
      "text": "The model’s recent error, added to the next heat. It comes from the last {{memoryHeats}} measured heats, the newest counting most, and stops at ±{{biasCarbon}} carbon and ±{{biasTemperature}}. A saved prediction never changes."
    },
    "outlier": {
      "title": "Outlier",
      "text": "A measurement more than {{outlierCarbon}} carbon or {{outlierTemperature}} from the model. It is stored, but moves neither the bias nor the hit rate. Many in a row call for calibration."
    },
    "hitRate": {
      "title": "Hit rate",
      "text": "The share of the last {{hitRateHeats}} measured heats, outliers aside, that came within {{hitCarbon}} carbon and {{hitTemperature}}. “Model alone” leaves the bias out. “With correction” judges what you were shown."
    },
    "calibration": {
      "title": "Calibration",
      "text": "Moves the model to your converter’s level of oxygen and temperature, and keeps its physics. You can switch it on from {{calibrationHeats}} heats, and it then keeps itself current. The bias works on top."
    },
    "history": {
      "title": "Plant history",
      "text": "From {{historyHeats}} heats on, “Why this number” tells where 8 in 10 heats run like this one ended. It includes what operators did during those blows, so it drives no advice. The bracket under a gauge is the model’s own range."
    },
    "finish": {
      "title": "Finishing the blow",
      "text": "A heat’s page says what to do now: blow, cool or tap. A temperature alone is enough for that. Readings, reblows and further samples go on its timeline, and only its one measurement teaches."
    },
    "about": "About",
    "version": "Version {{version}}",
    "aboutText": "Advice only: it does not replace sampling. There is no account and no network, and all data stays on this device.",
    "alarms": {
      "title": "Alarms and grey warnings",
      "text": "Amber and red stand wherever in the model’s range the heat ends. Grey is likely, but part of that range would not raise it. Tap a warning to see what to do. None blocks Save."
    },
    "phosphorus": {
      "title": "Lime and phosphorus",
      "text": "Lime is advised up or down to the grade’s basicity, and further where phosphorus needs it. The lab’s P, Mn and S are optional. They improve their own estimates, and never touch the bias."
    },
    "alloys": {
      "title": "Alloys at tap",
      "text": "Once it is switched on in Settings, a heat that is ready to tap shows the cheapest mix for its grade. You can type over any weight. A ladle analysis then teaches how much of each element stays."
    },
    "plant": {
      "title": "Setting up a plant",
      "text": "Import the plant’s own spreadsheet under Calibration. Turndown proposes converters, grades and slag practice from it, and calibrates. All of it can be edited under Plant in Settings."
    },
    "data": {
      "title": "Backups",
      "text": "Each change also goes to an automatic copy on this device, which is offered if storage fails. Against a lost device, save a backup to a folder on a stick. That is repeated each day while the device remembers the folder."
    }
  },
  "material": {
    "scrap": {
      "name": "Scrap",
      "object": "scrap"
    },
    "lime": {
      "name": "Lime",
      "object": "lime"
    },
    "dolomite": {
      "name": "Dolomite",
      "object": "dolomite"
    },
    "ore": {
      "name": "Iron ore",
      "object": "ore"
    },
    "limestone": {
      "name": "Limestone",
      "object": "limestone"
    },
    "rawDolomite": {
      "name": "Raw dolomite",
      "object": "raw dolomite"
    },
    "coal": {
      "name": "Coal",
      "object": "coal"
    },
    "sinter": {
      "name": "Sinter",
      "object": "sinter"
    },
    "millScale": {
      "name": "Mill scale",
      "object": "mill scale"
    },
    "dri": {
      "name": "Sponge iron (DRI)",
      "object": "DRI"
    },
    "pigIron": {
      "name": "Pig iron",
      "object": "pig iron"
    },
    "magnesite": {
      "name": "Burnt magnesite",
      "object": "magnesite"
    },
    "fuelFeSi": {
      "name": "FeSi fuel",
      "object": "FeSi"
    }
  },
  "slagLimit": {
    "phosphorus": {
      "title": "No sensible lime meets the phosphorus limit",
      "text": "Use a double slag, or dephosphorise the hot metal."
    },
    "slopping": {
      "title": "So much slag may slop",
      "text": "Deslag in mid-blow, or desiliconise the hot metal."
    }
  },
  "next": {
    "firstBlow": "Blow {{oxygen}}",
    "measure": "Turn down and measure",
    "takeTemperature": "Take the temperature",
    "sampleAgain": "Sample again",
    "turnDown": "Stop the blow",
    "blow": "Blow {{oxygen}} more",
    "stopAt": "Blow on, stop at {{oxygen}}",
    "withCoolant": "{{blow}}, with {{coolant}}",
    "cool": "Cool with {{coolant}}",
    "tap": "Tap",
    "tapCold": "Tap, and make up {{gap}} in the ladle",
    "waitForLab": "Wait for the lab",
    "overLimit": "{{elements}} over the limit",
    "tapped": "Tapped"
  },
  "update": {
    "title": "Update the charge",
    "text": "Enter the true weights and analysis. All of it counts as in the vessel, so advice only adds.",
    "result": "With this charge",
    "save": "Save charge"
  },
  "timeline": {
    "title": "Timeline",
    "saved": "Heat saved",
    "update": "Charge updated",
    "followed": "Blow finished",
    "stopped": "Stopped at the reading",
    "reblow": "Reblow",
    "cooling": "Cooling",
    "removeLast": "Remove the last entry",
    "clearHalf": "Clear the half measurement",
    "removeText": "It is taken out of this heat’s timeline and totals."
  },
  "proposal": {
    "title": "The plant, from its log",
    "open": "Set the plant up from these heats",
    "habits": "These are the plant’s habits, not its specifications",
    "habitsText": "Each window is where 8 in 10 heats ended, and each limit is what nearly all stayed under. Untick what is wrong. You can edit all of it afterwards, under Plant in Settings.",
    "capacity": "From the heaviest of {{heats}}. A log has no oxygen flow, so check that in Settings.",
    "slag": "Slag, coolant and fuel",
    "calibrate": "Fits oxygen and temperature to the last {{heats}}.",
    "kind": {
      "converter": "Converters",
      "material": "Materials to switch on",
      "practice": "Practice",
      "grade": "Grades",
      "calibration": "Calibration"
    },
    "accept": "Accept what is ticked",
    "done": "The plant is set up",
    "nothing": "Nothing new to set up",
    "nothingText": "The settings already cover the imported heats that teach."
  },
  "plant": {
    "title": "Plant",
    "name": "Name",
    "nameProblem": {
      "empty": "Enter a name",
      "taken": "Another has this name"
    },
    "save": "Save",
    "discard": "Discard changes",
    "unsaved": "These changes are not saved yet.",
    "deleteTitle": "Delete {{name}}?",
    "deleteText": "It can only go if no saved or imported heat uses it.",
    "noMatch": "Nothing has that name.",
    "inUse": "In use",
    "off": "Off",
    "role": {
      "scrap": "Scrap",
      "flux": "Flux",
      "coolant": "Coolant",
      "fuel": "Fuel"
    },
    "converters": {
      "title": "Converters",
      "one": "Converter",
      "summary": "A new lining, or a second converter",
      "add": "Add a converter",
      "all": "All",
      "text": "Each converter has its own draft, bias, calibration and trend.",
      "lining": "New lining",
      "liningText": "The bias goes to 0, and calibration and plant history start again from today. A calibration in use stands in until {{calibrationHeats}} new heats are measured. All heats stay.",
      "relined": "Learning starts again"
    },
    "grades": {
      "title": "Grades",
      "summary": "{{shown}} in the picker, {{own}} of your own",
      "fixed": "A standard grade stays as it is. Copy it to make one of your own.",
      "copy": "Copy",
      "copyOf": "Copy of {{code}}",
      "shown": "Show in the picker",
      "hidden": "Hidden",
      "inLadle": "Desulphurised in the ladle, so no sulphur warning",
      "inLadleShort": "S in the ladle",
      "text": "The window and limits are those at turndown, before any alloy.",
      "field": {
        "cMin": "Minimum carbon",
        "cMax": "Maximum carbon",
        "tMin": "Minimum temperature",
        "tMax": "Maximum temperature",
        "pMax": "Maximum phosphorus",
        "sMax": "Maximum sulphur",
        "basicityTarget": "Basicity aim"
      }
    },
    "materials": {
      "title": "Materials",
      "summary": "{{used}} in use",
      "add": "Add a material",
      "kind": "Kind of material",
      "always": "Always in use.",
      "text": "Its cooling and its oxygen follow from this analysis. The rest counts as inert. Saved heats keep the analysis that they had.",
      "part": {
        "fe": "Metallic Fe",
        "oxideFe": "Fe as oxide",
        "oxideO": "O in iron oxide",
        "c": "C",
        "si": "Si",
        "mn": "Mn",
        "p": "P",
        "cao": "CaO",
        "mgo": "MgO",
        "sio2": "SiO₂",
        "co2": "CO₂"
      }
    },
    "practice": {
      "title": "Practice",
      "basicityMin": "Minimum basicity",
      "basicityMax": "Maximum basicity",
      "text": "Outside this range basicity warns. An MgO aim is met with dolomite. Silica from elsewhere is dirt and carried-over slag, for each tonne of charge; at 0, basicity counts the hot metal’s silicon alone.",
      "trims": "Advice cools with scrap first and then with this coolant. It warms a cold heat with the fuel. Switch a material on to find it here.",
      "noFuel": "No fuel"
    },
    "alloys": {
      "title": "Alloys at tap",
      "off": "Alloys at tap is off",
      "offText": "Switched on, a heat that is ready to tap shows the kilograms of each alloy for its grade. List your alloys here, and give each grade its ladle aims.",
      "switchOn": "Switch it on",
      "on": "Advise alloys at tap",
      "add": "Add an alloy",
      "priceText": "A price is optional, in any one currency. The cheapest mix is advised, and an alloy with no price counts as the dearest. With no prices, it is the lightest."
    }
  },
  "alloy": {
    "siMn": "SiMn",
    "feSi": "FeSi",
    "feMn": "FeMn, high C",
    "feMnMediumC": "FeMn, medium C",
    "feCr": "FeCr",
    "carburiser": "Carburiser",
    "aluminium": "Aluminium",
    "feSiAl": "FeSiAl",
    "siAlCa": "SiAlCa"
  },
  "tap": {
    "title": "Alloys at tap",
    "added": "Added in the ladle",
    "none": "No alloy",
    "record": "These went in",
    "change": "Change weights or stock",
    "anyway": "Tap as it is",
    "expected": "Expected",
    "limits": "Limits",
    "part": {
      "min": "Min",
      "aim": "Aim",
      "max": "Max"
    },
    "noMix": "No mix meets the grade",
    "nearest": "The nearest {{element}} is {{nearest}} %, against {{limits}} %.",
    "fromLab": "For {{steel}} of steel, with the lab’s manganese of {{mn}}.",
    "fromEstimate": "For {{steel}} of steel, with manganese estimated at {{mn}}.",
    "typedOver": "As you typed: {{names}}.",
    "without": "Out of stock: {{names}}.",
    "typical": "These aims are typical ones, until the plant confirms them in the grade’s settings.",
    "noAims": "{{grade}} has no ladle aims yet.",
    "setAims": "Set its aims",
    "inStock": "In stock",
    "outOfStock": "Out of stock",
    "formText": "A weight that you type stands, and the grey ones are worked out around it. Type 0 for none.",
    "ladle": "Ladle analysis",
    "ladleText": "Enter what the lab found, before any trimming. Each element that you give teaches its recovery.",
    "notTapped": "Record this heat’s alloys first.",
    "aims": "Ladle aims and limits",
    "aimsText": "Alloys are added up to each aim, and never past a maximum. Leave empty what does not matter.",
    "confirmAims": "Confirm these aims",
    "moreElements": "Cr, microalloys and P",
    "recoveries": "Recovery of alloys",
    "recoveriesText": "The share of each element that stays in the steel, by the carbon at turndown. A softer blow leaves more oxygen to burn it. Each ladle analysis teaches it.",
    "taps": "Taps",
    "assumed": "assumed",
    "farOff": "Far from the expected {{expected}}. Check it"
  },
  "trouble": {
    "storageFull": {
      "title": "Storage is full",
      "text": "Nothing more can be saved, and nothing is lost. Delete other apps’ files on this device. Or take a backup, check it, and then choose Delete all data in Settings."
    },
    "copyFailed": {
      "title": "The automatic copy is behind",
      "text": "Your heats are saved, but their copy could not be written. Free some space on the device. It is tried again with each change."
    },
    "folderFailed": {
      "title": "Today’s backup was not written",
      "text": "Check that the stick is in and has room, then choose Save to a folder in Settings."
    }
  },
  "copy": {
    "title": "Storage has lost its data, and the automatic copy has it",
    "text": "The copy holds {{heats}}, with the settings and all that was learned.",
    "restore": "Restore the automatic copy",
    "mend": "Restore it from the automatic copy",
    "giveUp": "Start without the copy",
    "giveUpText": "The copy, with its {{heats}}, is deleted. This cannot be undone."
  },
  "release": {
    "check": "Check for an update",
    "checking": "Asking this app’s host…",
    "waiting": "A new version is ready",
    "waitingText": "Restart when it suits you. All that you have typed is kept.",
    "restart": "Restart to update",
    "current": "This is the newest version.",
    "unreachable": "No update could be fetched. Connect the device to this app’s host, and try again."
  }
};
