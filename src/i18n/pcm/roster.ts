import type { roster as english } from '../en/roster';

export const roster: typeof english = {
  "faults": {
    "earlierYear": "Write the year with four digits, like 2026.",
    "leftBeforeStart": "The day wey person comot no fit come before the day wey e start.",
    "payFromLocked": "Pay don lock reach {{month, month}}. Choose later month, then add any back pay as adjustment.",
    "staffIdTaken": "{{name}} don get staff ID {{staffId}} already.",
    "gone": "This worker no dey the staff list again."
  },
  "employee": "Worker",
  "add": "Add worker",
  "search": "Find by name, staff ID or work",
  "monthlyCost": "Cost every month",
  "monthlyPaye": "PAYE wey dey inside: {{amount, naira}}",
  "headcount": "Workers",
  "onStaff": "dey work here",
  "filter": {
    "label": "Show workers",
    "active": "Active",
    "inactive": "No active",
    "incomplete": "No complete"
  },
  "nobodyHere": "Nobody dey here",
  "tryOtherFilter": "Try another filter.",
  "empty": {
    "title": "No worker dey yet",
    "text": "Add the people wey you dey pay. The app go calculate their PAYE, pension and take-home every month."
  },
  "missingCount_one": "{{count}} detail dey miss",
  "missingCount_other": "{{count}} details dey miss",
  "standing": {
    "starting": "Go start {{date, day}}",
    "leaving": "Go comot {{date, day}}",
    "left": "Comot {{date, day}}",
    "inactive": "No active"
  },
  "markActive": "Mark am active",
  "markInactive": "Mark say e no active",
  "nowActive": "{{name}} don active again.",
  "nowInactive": "{{name}} no active again, e no go enter any run.",
  "deleted": "We don delete {{name}}.",
  "remove": {
    "allowed": {
      "title": "Make we delete {{name}}?",
      "text": "E no dey any run wey don lock. Im details, and any line wey e get for draft, go delete finally."
    },
    "blocked": {
      "title": "You no fit delete {{name}}",
      "text": "E dey run wey don lock, so im record must remain. Mark say e no active, make e no enter any run wey never lock."
    }
  },
  "field": {
    "name": "Full name",
    "staffId": "Staff ID",
    "jobTitle": "Work wey e dey do",
    "taxId": "Tax ID",
    "state": "State wey e dey live",
    "nationality": "Country wey e come from",
    "pensionAdministrator": "Pension administrator",
    "pensionPin": "Pension PIN",
    "nhfNumber": "NHF number",
    "bankName": "Bank",
    "bankAccount": "Account number",
    "startedOn": "Day wey e start",
    "leftOn": "Day wey e comot",
    "annualRent": "Rent wey e dey pay for one year",
    "benefitsInKind": "Benefit wey no be cash, every month",
    "homeLoanInterest": "House loan interest for one year",
    "lifePremium": "Life premium for one year"
  },
  "form": {
    "title": "Worker details",
    "add": "New worker",
    "edit": "Edit worker",
    "saved": "We don save {{name}}.",
    "stateHint": "Where e dey live on 1 January. Na that state go collect im PAYE.",
    "notKnown": "We no know",
    "pay": "Pay every month",
    "payFrom": "When the new pay go start",
    "payFromHint": "Run wey don lock no dey change.",
    "nextRun": "From the next run wey never lock",
    "deductions": "Deduction and relief",
    "pensionHint": "{{rate, percent}} of basic, house and transport. You go add {{employerRate, percent}}.",
    "nhf": "Housing fund (NHF)",
    "nhis": "Health insurance (NHIS)",
    "shareOf": {
      "basic": "{{rate, percent}} of basic pay.",
      "gross": "{{rate, percent}} of full pay."
    },
    "rentHint": "For the house wey e dey live. {{rate, percent}} of am no dey pay tax, up to {{cap, naira}}.",
    "reliefs": "Benefit and other relief",
    "reliefsSummary": "Company motor or house, house loan, life assurance",
    "benefitsHint": "E dey pay tax, but no be cash. For property wey you own, na 5% of the cost ÷ 12.",
    "homeLoanHint": "Interest only, on loan to build the house wey e dey live.",
    "lifeHint": "The one wey e pay last year, for imself or im husband or wife.",
    "dates": "Dates",
    "datesHint": "First or last month, na by the day we dey pay am.",
    "activeHint": "If you off am, e no go enter any run wey never lock. For person wey dey comot, leave am on and put the day e comot.",
    "returns": "Details for returns and payment",
    "returnsSummary": "Tax ID, pension PIN, NHF number, bank account",
    "accountHint": "Ten digits. Leave am empty if na cash you dey pay.",
    "netEachMonth": "Take-home every month",
    "unreadable": "We never fit read one of the amounts."
  },
  "earlier": {
    "title": "Pay wey come before, this year",
    "summary": "E dey help December balance the year for person wey you first pay here after January",
    "text": "Enter wetin e collect from 1 January reach im first slip for this app, from you or another employer. If e no collect anything, choose the year and leave the amounts for zero.",
    "year": "Year of that pay",
    "gross": "Full pay wey come before",
    "grossHint": "Everything, with bonus and benefit wey no be cash.",
    "contributions": "Pension, NHF and NHIS wey comot before",
    "paye": "PAYE wey comot before"
  },
  "wanted": {
    "title": "Calculate back from take-home",
    "net": "Take-home wey you want",
    "hint": "Every month. How you share basic and allowance go remain the same.",
    "use": "Use this pay",
    "unreachable": "No pay wey you fit enter go leave this much. Try smaller amount."
  },
  "page": {
    "month": "One full month",
    "details": "Details",
    "missing": "E dey miss",
    "missingTitle": "Returns and payment list still need",
    "shortAccount": "Account number wey get ten digits",
    "addDetails": "Add the details",
    "slips": "Pay slips",
    "noSlips": "Im slips and total for the year go show here once you lock one run.",
    "yearToDate": "{{year}} so far",
    "fromSlips_one": "From {{count}} slip wey don lock",
    "fromSlips_other": "From {{count}} slips wey don lock",
    "earlierPay": "This one no follow for up: {{gross, naira}} wey e collect before, with PAYE of {{paye, naira}}."
  },
  "history": {
    "title": "Salary history",
    "always": "Since you add am",
    "from": "From {{from, month}}",
    "until": "Reach {{until, month}}",
    "between": "{{from, month}} reach {{until, month}}"
  },
  "import": {
    "title": "Import staff list",
    "intro": "Add plenty workers from CSV or Excel file",
    "tips": {
      "needed": "The file must get the headings Staff ID, Name and Basic. The template dey show the rest.",
      "monthly": "Pay na for one month. Rent, house loan interest and life premium na for one year.",
      "zeros": "For Excel, set ID and account columns to Text before you type, or e go comot the zeros wey dey front.",
      "flags": "Write Yes or No under Pension, NHF and NHIS. If e empty, pension and NHF go on, NHIS go off.",
      "allOrNothing": "You go see everybody before we add dem. If any row get fault, we no go add anybody."
    },
    "pick": "Choose file",
    "pickAnother": "Choose another file",
    "template": "Collect the template",
    "sheet": "Sheet",
    "dateQuestion": "How make we read “{{cell}}”?",
    "dayFirst": "Day first",
    "monthFirst": "Month first",
    "unread": "We no read these columns: {{headings}}. If pay dey inside any one, add am join “Other allowances” and choose the file again.",
    "unreadTitle": "Make we leave these columns?",
    "without": "Import without dem",
    "toAdd": "Workers to add",
    "monthlyGross": "Full pay every month",
    "faultCount_one": "{{count}} fault dey, so we never fit add anybody",
    "faultCount_other": "{{count}} faults dey, so we never fit add anybody",
    "mend": "Correct dem for the file, then choose am again.",
    "place": "Row {{row}}, {{heading}}",
    "where": "Where",
    "cell": "Wetin dey the file",
    "why": "Wetin to do",
    "confirm": "Import",
    "done_one": "We don add {{count}} worker.",
    "done_other": "We don add {{count}} workers.",
    "faults": {
      "headings": "No row for this file get the headings Staff ID, Name and Basic. Add dem, or start from the template.",
      "nobody": "This file get headings, but no worker dey under dem.",
      "tooMany": "This file pass the limit of {{limit}} workers. Divide am into smaller files.",
      "notImported": "Row {{row}} get fault, so we no add anybody. Choose the file again to see am.",
      "amount": "Write this amount like 250,000.50, no pass two decimals.",
      "negative": "This amount no fit be minus.",
      "flag": "Write Yes or No.",
      "shortened": "The spreadsheet don cut this number. Set the column to Text and type am again.",
      "state": "Write one of the 36 states, or FCT.",
      "dateOrder": "Choose for up whether na day or month dey come first.",
      "gross": "Basic, house, transport and other allowance add up to {{amount, naira}}, no be this one.",
      "repeated": "Row {{row}} get the same staff ID.",
      "extraCells": "This row get cells pass the headings. Put quotation marks round any value wey get comma."
    }
  }
};
