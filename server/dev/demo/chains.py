"""The demo supplier's chains. All names and addresses are invented."""

from dataclasses import dataclass


@dataclass(frozen=True)
class ChainSpec:
    name: str
    note: str
    first_code: int
    # Name, city and address, from the busiest store to the quietest.
    stores: list[tuple[str, str, str]]
    closed_stores: tuple[str, ...] = ()
    is_archived: bool = False


CHAINS = [
    ChainSpec(
        name="North Line",
        note="Head office in Leeds. Stores report daily; promotions go through Priya Nair.",
        first_code=12,
        stores=[
            ("Store 12", "Leeds", "48 Briggate"),
            ("Harbour Road", "Hull", "7 Harbour Road"),
            ("Market Square", "York", "3 Market Square"),
            ("Station Parade", "Harrogate", "21 Station Parade"),
            ("Northgate", "Wakefield", "115 Northgate"),
            ("Ecclesall Road", "Sheffield", "402 Ecclesall Road"),
            ("Headingley", "Leeds", "16 Otley Road"),
            ("Kirkgate", "Bradford", "62 Kirkgate"),
            ("Quayside", "Newcastle", "9 Sandhill"),
            ("Silver Street", "Durham", "30 Silver Street"),
            ("Westborough", "Scarborough", "88 Westborough"),
            ("King Street", "Huddersfield", "14 King Street"),
            ("Corn Market", "Halifax", "5 Corn Market"),
            ("Baxtergate", "Doncaster", "27 Baxtergate"),
            ("Linthorpe Road", "Middlesbrough", "190 Linthorpe Road"),
            ("High Row", "Darlington", "11 High Row"),
            ("Chapel Allerton", "Leeds", "73 Harrogate Road"),
            ("Cheapside", "Barnsley", "36 Cheapside"),
            ("Toll Gavel", "Beverley", "19 Toll Gavel"),
            ("The Grove", "Ilkley", "42 The Grove"),
            ("Sheep Street", "Skipton", "8 Sheep Street"),
            ("Gowthorpe", "Selby", "54 Gowthorpe"),
            ("Flowergate", "Whitby", "23 Flowergate"),
            ("Fishergate", "Ripon", "2 Fishergate"),
            ("Old Infirmary", "Pontefract", "1 Southgate"),
        ],
        closed_stores=("Old Infirmary",),
    ),
    ChainSpec(
        name="Green Cross",
        note="Invoiced in euros. Category review with Aoife Byrne on the first Tuesday.",
        first_code=101,
        stores=[
            ("Grafton Street", "Dublin", "61 Grafton Street"),
            ("Patrick Street", "Cork", "94 St Patrick’s Street"),
            ("Shop Street", "Galway", "18 Shop Street"),
            ("Rathmines", "Dublin", "210 Rathmines Road Lower"),
            ("Cruises Street", "Limerick", "12 Cruises Street"),
            ("Dún Laoghaire", "Dublin", "77 George’s Street"),
            ("Barronstrand", "Waterford", "25 Barronstrand Street"),
            ("High Street", "Kilkenny", "40 High Street"),
            ("Douglas Village", "Cork", "6 Church Road"),
            ("West Street", "Drogheda", "33 West Street"),
            ("Wine Street", "Sligo", "15 Wine Street"),
            ("The Mall", "Tralee", "9 The Mall"),
            ("Church Street", "Athlone", "52 Church Street"),
            ("Selskar", "Wexford", "4 Selskar Street"),
        ],
    ),
    ChainSpec(
        name="CityMed",
        note="Commuter stores. Deliveries before 7:00 only.",
        first_code=2001,
        stores=[
            ("Store 1", "London", "120 Bishopsgate"),
            ("Store 2", "London", "35 Victoria Street"),
            ("Store 3", "Birmingham", "58 New Street"),
            ("Store 4", "Manchester", "17 Piccadilly"),
            ("Store 5", "Bristol", "44 Broadmead"),
            ("Store 6", "Reading", "102 Broad Street"),
            ("Store 7", "Cambridge", "29 Sidney Street"),
            ("Store 8", "Brighton", "66 Queens Road"),
        ],
    ),
    ChainSpec(
        name="Wellway Chemists",
        note="Contract ended. Kept for its sales history.",
        first_code=501,
        stores=[
            ("Castle Street", "Shrewsbury", "13 Castle Street"),
            ("Eastgate", "Chester", "31 Eastgate Street"),
            ("Foregate", "Worcester", "22 Foregate Street"),
        ],
        is_archived=True,
    ),
]
