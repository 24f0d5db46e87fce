package demo

var categories = []category{
	{"Gloves", "gloves", []product{
		{"Nitrile exam gloves", "box", []variant{
			{"XS", "GLV-NIT-XS", "11.50", 4}, {"S", "GLV-NIT-S", "11.50", 10}, {"M", "GLV-NIT-M", "11.50", 12},
			{"L", "GLV-NIT-L", "11.50", 8}, {"XL", "GLV-NIT-XL", "12.25", 3},
		}},
		{"Chloroprene exam gloves", "box", []variant{
			{"S", "GLV-CHL-S", "15.90", 3}, {"M", "GLV-CHL-M", "15.90", 4}, {"L", "GLV-CHL-L", "15.90", 3},
		}},
		{"Sterile surgical gloves", "box", []variant{
			{"Size 6.5", "GLV-SUR-65", "48.00", 1}, {"Size 7.5", "GLV-SUR-75", "48.00", 1},
		}},
		{"Utility gloves", "pair", []variant{{"", "GLV-UTL", "6.75", 2}}},
	}},
	{"Masks and gowns", "protection", []product{
		{"Level 3 earloop masks", "box", []variant{
			{"Blue", "MSK-L3-BLU", "9.80", 10}, {"Lavender", "MSK-L3-LAV", "9.80", 5},
		}},
		{"N95 respirators", "box", []variant{{"", "MSK-N95", "24.50", 2}}},
		{"Face shields", "pack", []variant{{"", "PPE-SHD", "32.00", 2}}},
		{"Isolation gowns", "pack", []variant{
			{"M", "PPE-GWN-M", "17.40", 5}, {"L", "PPE-GWN-L", "17.40", 4},
		}},
		{"Bouffant caps", "bag", []variant{{"", "PPE-CAP", "8.90", 2}}},
	}},
	{"Anesthetics", "medication", []product{
		{"Lidocaine 2% with epinephrine", "box", []variant{{"", "ANE-LID-2", "42.50", 6}}},
		{"Articaine 4% with epinephrine", "box", []variant{
			{"1:100,000", "ANE-ART-100", "58.90", 5}, {"1:200,000", "ANE-ART-200", "58.90", 2},
		}},
		{"Mepivacaine 3% plain", "box", []variant{{"", "ANE-MEP-3", "47.25", 2}}},
		{"Bupivacaine 0.5%", "box", []variant{{"", "ANE-BUP-05", "61.00", 1}}},
		{"Benzocaine 20% topical gel", "jar", []variant{
			{"Cherry", "ANE-TOP-CHR", "7.95", 3}, {"Mint", "ANE-TOP-MNT", "7.95", 2},
		}},
		{"Dental needles", "box", []variant{
			{"27G long", "ANE-NDL-27L", "13.60", 4}, {"27G short", "ANE-NDL-27S", "13.60", 3}, {"30G short", "ANE-NDL-30S", "13.60", 4},
		}},
	}},
	{"Restorative", "restorative", []product{
		{"Universal composite", "syringe", []variant{
			{"A1", "RES-CMP-A1", "54.00", 3}, {"A2", "RES-CMP-A2", "54.00", 6}, {"A3", "RES-CMP-A3", "54.00", 4},
			{"A3.5", "RES-CMP-A35", "54.00", 2}, {"B1", "RES-CMP-B1", "54.00", 2},
		}},
		{"Flowable composite", "syringe", []variant{
			{"A1", "RES-FLW-A1", "31.50", 2}, {"A2", "RES-FLW-A2", "31.50", 4}, {"A3", "RES-FLW-A3", "31.50", 2},
		}},
		{"Universal bonding agent", "bottle", []variant{{"", "RES-BND", "118.00", 2}}},
		{"Phosphoric acid etch gel 37%", "syringe", []variant{{"", "RES-ETC", "4.85", 6}}},
		{"Glass ionomer capsules", "box", []variant{
			{"A2", "RES-GIC-A2", "189.00", 1}, {"A3", "RES-GIC-A3", "189.00", 1},
		}},
		{"Self-adhesive resin cement", "syringe", []variant{{"", "RES-CEM-RES", "112.00", 1}}},
		{"Temporary cement", "tube", []variant{{"", "RES-CEM-TMP", "28.40", 2}}},
		{"Sectional matrix bands", "pack", []variant{
			{"Premolar", "RES-MTX-PRE", "64.00", 1}, {"Molar", "RES-MTX-MOL", "64.00", 2},
		}},
		{"Articulating paper", "box", []variant{{"", "RES-ART", "11.20", 2}}},
	}},
	{"Hygiene", "hygiene", []product{
		{"Prophy paste cups", "box", []variant{
			{"Fine mint", "HYG-PST-FIN", "36.50", 2}, {"Medium mint", "HYG-PST-MED", "36.50", 3}, {"Coarse cherry", "HYG-PST-CRS", "36.50", 2},
		}},
		{"Disposable prophy angles", "box", []variant{
			{"Soft cup", "HYG-ANG-SFT", "52.00", 4}, {"Firm cup", "HYG-ANG-FRM", "52.00", 2},
		}},
		{"Fluoride varnish 5%", "box", []variant{
			{"Mint", "HYG-VAR-MNT", "74.00", 3}, {"Caramel", "HYG-VAR-CAR", "74.00", 2}, {"Bubble gum", "HYG-VAR-GUM", "74.00", 2},
		}},
		{"Pit and fissure sealant", "kit", []variant{{"", "HYG-SLT", "68.50", 1}}},
		{"Waxed floss refill", "roll", []variant{{"", "HYG-FLS", "3.40", 5}}},
		{"Patient toothbrushes", "box", []variant{
			{"Adult", "HYG-BRS-ADT", "39.00", 4}, {"Child", "HYG-BRS-CHD", "34.00", 2},
		}},
	}},
	{"Disposables", "disposables", []product{
		{"Patient bibs", "case", []variant{
			{"Blue", "DSP-BIB-BLU", "27.90", 3}, {"White", "DSP-BIB-WHT", "27.90", 2},
		}},
		{"Saliva ejectors", "bag", []variant{{"", "DSP-SEJ", "4.60", 10}}},
		{"High-volume suction tips", "bag", []variant{{"", "DSP-HVE", "5.90", 8}}},
		{"Air-water syringe tips", "bag", []variant{{"", "DSP-AWS", "14.25", 6}}},
		{"Cotton rolls", "box", []variant{{"", "DSP-COT", "21.80", 3}}},
		{"Non-woven gauze", "pack", []variant{
			{"2 × 2 in", "DSP-GZE-22", "2.35", 12}, {"4 × 4 in", "DSP-GZE-44", "5.10", 5},
		}},
		{"Rinse cups", "case", []variant{{"", "DSP-CUP", "38.00", 2}}},
		{"Micro applicators", "tube", []variant{
			{"Fine", "DSP-APP-FIN", "6.40", 4}, {"Regular", "DSP-APP-REG", "6.40", 4},
		}},
		{"Barrier film", "roll", []variant{{"", "DSP-BAR", "12.70", 5}}},
	}},
	{"Sterilization", "sterilization", []product{
		{"Self-seal sterilization pouches", "box", []variant{
			{"2.25 × 4 in", "STR-PCH-S", "5.20", 5}, {"3.5 × 9 in", "STR-PCH-M", "8.75", 9}, {"5.25 × 10 in", "STR-PCH-L", "13.90", 5},
		}},
		{"Biological indicators", "box", []variant{{"", "STR-IND-BIO", "86.00", 2}}},
		{"Steam integrator strips", "pack", []variant{{"", "STR-IND-INT", "29.50", 2}}},
		{"Autoclave tape", "roll", []variant{{"", "STR-TAP", "5.60", 3}}},
		{"Enzymatic ultrasonic tablets", "box", []variant{{"", "STR-ENZ", "44.00", 2}}},
	}},
	{"Cleaning", "cleaning", []product{
		{"Surface disinfectant wipes", "canister", []variant{{"", "CLN-WIP", "10.95", 12}}},
		{"Suction line cleaner", "bottle", []variant{{"", "CLN-EVC", "49.00", 2}}},
		{"Hand sanitizer", "bottle", []variant{{"", "CLN-SAN", "7.30", 5}}},
		{"Sharps containers", "container", []variant{
			{"1 quart", "CLN-SHP-1Q", "4.90", 3}, {"2 gallon", "CLN-SHP-2G", "11.80", 2},
		}},
	}},
	{"Rinses and irrigants", "liquids", []product{
		{"Chlorhexidine 0.12% rinse", "bottle", []variant{{"", "LIQ-CHX", "8.40", 4}}},
		{"Sodium hypochlorite 6%", "bottle", []variant{{"", "LIQ-HYP", "14.60", 2}}},
		{"EDTA 17% solution", "bottle", []variant{{"", "LIQ-EDT", "26.00", 1}}},
		{"Sterile saline", "bottle", []variant{{"", "LIQ-SAL", "5.25", 4}}},
	}},
	{"Burs and instruments", "instruments", []product{
		{"Carbide burs", "pack", []variant{
			{"No. 245", "BUR-CRB-245", "18.50", 3}, {"No. 330", "BUR-CRB-330", "18.50", 4}, {"No. 557", "BUR-CRB-557", "18.50", 4},
		}},
		{"Diamond burs", "pack", []variant{
			{"Round", "BUR-DIA-RND", "27.00", 2}, {"Flame", "BUR-DIA-FLM", "27.00", 2}, {"Tapered", "BUR-DIA-TPR", "27.00", 3},
		}},
		{"Polishing discs", "pack", []variant{
			{"Medium", "BUR-DSC-MED", "33.75", 2}, {"Fine", "BUR-DSC-FIN", "33.75", 2},
		}},
		{"Mouth mirror heads", "box", []variant{{"", "INS-MIR", "29.90", 1}}},
		{"Scalpel blades", "box", []variant{
			{"No. 12", "SUR-BLD-12", "24.00", 1}, {"No. 15", "SUR-BLD-15", "24.00", 1},
		}},
		{"Chromic gut sutures", "box", []variant{
			{"3-0", "SUR-SUT-30", "46.00", 1}, {"4-0", "SUR-SUT-40", "46.00", 2},
		}},
	}},
	{"Endodontics", "general", []product{
		{"Rotary NiTi files", "pack", []variant{
			{"21 mm", "END-ROT-21", "57.00", 2}, {"25 mm", "END-ROT-25", "57.00", 3},
		}},
		{"Hand K-files", "pack", []variant{
			{"Size 10", "END-KFL-10", "8.90", 3}, {"Size 15", "END-KFL-15", "8.90", 3},
		}},
		{"Gutta-percha points", "box", []variant{
			{"Size 25", "END-GP-25", "15.40", 2}, {"Size 30", "END-GP-30", "15.40", 2},
		}},
		{"Absorbent paper points", "box", []variant{{"", "END-PPT", "9.60", 2}}},
		{"Latex-free dental dam", "box", []variant{{"", "END-DAM", "22.30", 2}}},
	}},
	{"Impressions and lab", "laboratory", []product{
		{"Fast-set alginate", "bag", []variant{{"", "IMP-ALG", "13.80", 3}}},
		{"PVS impression material", "pack", []variant{
			{"Light body", "IMP-PVS-LT", "49.50", 2}, {"Heavy body", "IMP-PVS-HV", "49.50", 2},
		}},
		{"Bite registration", "pack", []variant{{"", "IMP-BIT", "37.00", 2}}},
		{"Impression trays", "bag", []variant{
			{"S", "IMP-TRY-S", "7.20", 2}, {"M", "IMP-TRY-M", "7.20", 3}, {"L", "IMP-TRY-L", "7.20", 2},
		}},
		{"Mixing tips", "bag", []variant{{"", "IMP-TIP", "19.90", 3}}},
	}},
	{"Imaging", "imaging", []product{
		{"X-ray sensor sleeves", "box", []variant{
			{"Size 1", "XRY-SLV-1", "23.50", 2}, {"Size 2", "XRY-SLV-2", "23.50", 4},
		}},
		{"Bitewing tabs", "box", []variant{{"", "XRY-TAB", "14.10", 2}}},
		{"Intraoral camera sheaths", "box", []variant{{"", "XRY-CAM", "41.00", 1}}},
	}},
	{"Front office", "office", []product{
		{"Appointment cards", "box", []variant{{"", "OFC-CRD", "26.00", 1}}},
		{"Printer paper", "ream", []variant{{"", "OFC-PPR", "6.20", 4}}},
	}},
}
